import type { SampleBook } from "./types";

export const ENGLISH_BOOKS: SampleBook[] = [
  {
    title: "The Winter Orchard",
    author: "Maren Ashby",
    publisher: "Lanternfield",
    coverColor: "#2F5D50",
    comment:
      "Read in two evenings, then again slowly. A book about patience that never uses the word.",
    sources: [
      {
        kind: "camera",
        pageLabel: "xii",
        ageInDays: 19,
        segments: [
          "I have changed the names of the living and left the names of the trees. ",
          { text: "Memory is a poor surveyor but an excellent gardener.", tags: ["psychology"] },
          " It moves the walls, shortens the winters, and lets one afternoon spread over a whole decade.\nMy brother, who was there for all of it, has read these pages and says that he does not know the place. I take this as proof that ",
          { text: "no two children grow up in the same house.", tags: ["life", "thought"] },
        ],
      },
      {
        kind: "camera",
        pageLabel: "9",
        ageInDays: 6,
        comment: "The first morning on the farm.",
        segments: [
          "We arrived after dark, so the valley was handed to me all at once in the morning. ",
          {
            text: "Frost had gone over every twig in the night, like a careful clerk checking a list.",
            tags: ["scenery"],
          },
          " Below the house the rows ran down to the river, and ",
          {
            text: "the smoke from the village stood straight up, as if listening.",
            tags: ["scenery"],
          },
          "\nMy grandmother was already out. I could see her tracks crossing the white grass, stopping at each tree in turn, the way a doctor goes through a ward.",
        ],
      },
      {
        kind: "camera",
        pageLabel: "10",
        ageInDays: 1,
        segments: [
          "I asked her whether the trees were dead. She scraped a twig with her thumbnail and showed me the wet green underneath. ",
          { text: "Resting and dying look alike only from the road.", tags: ["life"] },
          "\nAll that month I waited for something to happen, and complained at meals that nothing did. She let me complain. In April the whole hillside opened in three days, and she gave me the only lecture of her life. ",
          {
            text: "Most of what looks sudden has been getting ready for a long time.",
            tags: ["thought", "life"],
            note: "For the weeks when the work shows nothing.",
          },
        ],
      },
    ],
  },
  {
    title: "Small Machines",
    author: "Devika Rao",
    publisher: "Northlight Editions",
    coverColor: "#C2562F",
    sources: [
      {
        kind: "photo",
        pageLabel: "47",
        ageInDays: 3,
        segments: [
          "Nobody in the workshop could tell me who had designed the hinge. It had opened and closed for sixty years without once being discussed. ",
          {
            text: "A good tool disappears into the hand; a bad one asks to be admired.",
            tags: ["tech"],
          },
          "\nWe like to say that a device saves time, as though the hours were being put away somewhere. ",
          {
            text: "Before you ask what a machine can do, ask what you will stop doing once you have it.",
            tags: ["tech", "society"],
          },
        ],
      },
      {
        kind: "camera",
        pageLabel: "112",
        ageInDays: 41,
        comment: "Bring this chapter to the next planning meeting.",
        segments: [
          "The night shift kept a notebook on a string. It recorded which valve stuck in wet weather and where to kick the second boiler. ",
          {
            text: "Every organisation runs on knowledge that it does not know it has.",
            tags: ["business"],
            note: "Who keeps our notebook?",
          },
          " When the plant was modernised, the notebook went out with the boiler, and output fell for two years. ",
          {
            text: "Maintenance is the only form of praise that a machine understands.",
            tags: ["tech"],
          },
        ],
      },
    ],
  },
  {
    title: "The Price of Bread",
    author: "Tomas Okafor",
    publisher: "Saltmarsh Press",
    coverColor: "#27476E",
    sources: [
      {
        kind: "camera",
        pageLabel: "203",
        ageInDays: 74,
        segments: [
          "The council fixed the price of a loaf in March, and by May the loaf had shrunk to fit it. ",
          {
            text: "People forgive a shortage sooner than they forgive a queue with two doors.",
            tags: ["politics", "society"],
          },
          " The riot, when it came, passed four bakeries and broke the windows of the weights office. ",
          {
            text: "Trust is the one currency that cannot be printed in a hurry.",
            tags: ["politics"],
          },
          " The scales were moved to the open square, where they still stand.",
        ],
      },
    ],
  },
  {
    title: "Night Trains and Other Rooms",
    author: "Ilse Varga",
    sources: [
      {
        kind: "camera",
        pageLabel: "58",
        ageInDays: 118,
        laterEdit: { search: "honest", replacement: "truthful" },
        segments: [
          "Somewhere past the border the lamps were turned down. ",
          {
            text: "The small stations went by like thoughts we had decided not to have.",
            tags: ["scenery"],
          },
          " The woman opposite peeled an orange and told me about her marriage. ",
          {
            text: "We are most honest with those who are getting off before us.",
            tags: ["psychology"],
          },
          " By dawn there was only the ",
          { text: "susurrus", tags: ["Vocabulary"], note: "A soft whispering or rustling sound." },
          " of rain along the roof, and the peel, in one piece, on her seat.",
        ],
      },
    ],
  },
];
