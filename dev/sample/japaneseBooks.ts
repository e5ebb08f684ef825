import type { SampleBook } from "./types";

export const JAPANESE_BOOKS: SampleBook[] = [
  {
    title: "雨を聴く部屋",
    author: "水瀬 灯子",
    publisher: "青葦書房",
    coverColor: "#4A5A8C",
    comment: "雨の日に少しずつ読んだ。何も起こらないのに、読み終えると部屋が違って見える。",
    sources: [
      {
        kind: "camera",
        pageLabel: "24",
        ageInDays: 2,
        segments: [
          "引っ越して最初の晩に、雨が降った。まだ荷をほどいていない部屋で、私は灯りもつけずに座っていた。",
          { text: "雨の音は、屋根のかたちを教えてくれる。", tags: ["scenery"] },
          "トタンの庇、隣の瓦、裏庭の八つ手の葉。目で見るより先に、私はこの家を耳で覚えた。\n前の町のことは、思い出さないようにしていた。けれども、",
          {
            text: "忘れたいことほど、丁寧に包んで持ってきてしまう。",
            tags: ["psychology", "life"],
            note: "引っ越しのたびに思い出す一文。",
          },
          "段ボールの山の向こうで、やかんが小さく鳴りはじめた。",
        ],
      },
      {
        kind: "camera",
        pageLabel: "131",
        ageInDays: 27,
        comment: "母からの手紙の場面。",
        segments: [
          "母の手紙は、いつも天気の話で始まり、天気の話で終わる。若いころの私は、用件のない手紙だと思っていた。\n",
          {
            text: "「そちらは寒くないですか」は、母の知っているいちばん長い愛の言葉だった。",
            tags: ["psychology"],
          },
          "顔を上げると、雨はやんでいた。",
          { text: "濡れた路地が、夕空を細長く切り取っていた。", tags: ["scenery"] },
          "私は便箋を出し、こちらは晴れました、と書いた。",
        ],
      },
    ],
  },
  {
    title: "小さな店の帳面",
    author: "桐野 宗介",
    publisher: "燈下舎",
    sources: [
      {
        kind: "photo",
        pageLabel: "76",
        ageInDays: 55,
        segments: [
          "先代の帳面には、売れた品の隣に、売れなかった理由が書いてある。雨、品切れ、こちらの無愛想。",
          {
            text: "数字は起きたことを語るが、黙って帰った客のことは語らない。",
            tags: ["business"],
          },
          "\n店を継いだ年、私は棚を倍に増やして失敗した。先代は笑って言った。",
          {
            text: "何を置かないかを決めたとき、はじめて店に顔ができる。",
            tags: ["business", "thought"],
          },
          "棚を元に戻すのに、三年かかった。",
        ],
      },
    ],
  },
];
