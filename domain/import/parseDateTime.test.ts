import { inferNumericDateOrder } from "./parseCalendarDate";
import { parseDateTime } from "./parseDateTime";

test.each([
  "Added on Tuesday, March 5, 2024 9:07:08 PM",
  "Added on Tuesday, 5 March 2024 21:07:08",
  "Added on Tuesday, 5 March 24 21:07:08",
  "Hinzugefügt am Dienstag, 5. März 2024 um 21:07:08 Uhr",
  "Añadido el martes, 5 de marzo de 2024 9:07:08 p. m.",
  "Ajouté le mardi 5 mars 2024 à 21:07:08",
  "Aggiunto il martedì 5 marzo 24, 21:07:08",
  "Toegevoegd op dinsdag 5 maart 2024 21:07:08",
  "Adicionado: terça-feira, 5 de março de 2024 21:07:08",
  "Добавлено: вторник, 5 марта 2024 г. в 21:07:08",
  "追加日： 2024年3月5日 (火曜日) 21:07:08",
  "添加于 2024年3月5日星期二 下午9:07:08",
  "2024-03-05 21:07:08",
  "2024/3/5 21:07:08",
])("reads %s as local time", (dateText) => {
  expect(parseDateTime(dateText)).toEqual(new Date(2024, 2, 5, 21, 7, 8));
});

test.each(["en-US", "en-GB", "de", "es", "fr", "it", "nl", "pt-BR", "ru", "ja", "zh"])(
  "reads every month in %s",
  (locale) => {
    const format = new Intl.DateTimeFormat(locale, { dateStyle: "full" });
    const dates = Array.from({ length: 12 }, (_, monthIndex) => new Date(2023, monthIndex, 17));

    expect(dates.map((date) => parseDateTime(format.format(date)))).toEqual(dates);
  },
);

test.each([
  ["March 5, 2024, 12:30 AM", 0],
  ["March 5, 2024, 12:30 PM", 12],
  ["2024年3月5日星期二 上午12:30:00", 0],
  ["Hinzugefügt am Dienstag, 5. März 2024 12.30 Uhr", 12],
])("%s is in hour %d", (dateText, hour) => {
  expect(parseDateTime(dateText)).toEqual(new Date(2024, 2, 5, hour, 30));
});

test.each([
  ["2024-03-05 21:07:08.123456+00:00", "2024-03-05T21:07:08.123Z"],
  ["2024-03-05T21:07:08.500Z", "2024-03-05T21:07:08.500Z"],
  ["Tuesday, 5 March 24 21:07:08 GMT-03:30", "2024-03-06T00:37:08.000Z"],
  ["Tuesday, 5 March 24 21:07:08 Greenwich Mean Time", "2024-03-05T21:07:08.000Z"],
])("applies the zone in %s", (dateText, expected) => {
  expect(parseDateTime(dateText)?.toISOString()).toBe(expected);
});

test.each(["", "yesterday", "2023-02-29", "2024-03-05 25:00", "5 Thermidor 2024", "01/02/2024"])(
  "returns null for %j",
  (dateText) => {
    expect(parseDateTime(dateText)).toBeNull();
  },
);

test.each([
  [["01/02/2024", "13/02/2024"], "dayFirst"],
  [["01/02/2024", "2/13/24"], "monthFirst"],
  [["01.02.2024"], "dayFirst"],
  [["01/02/2024", "2024-02-13"], null],
  [["13/02/2024", "02/13/2024"], null],
])("inferNumericDateOrder(%j) is %s", (dateTexts, expected) => {
  expect(inferNumericDateOrder(dateTexts)).toBe(expected);
});

test("a date after the time is not read as a UTC offset", () => {
  expect(parseDateTime("21:00 2024-03-04")).toEqual(new Date(2024, 2, 4, 21));
});

test("the two-digit year 99 is 1999", () => {
  expect(parseDateTime("12/31/99", "monthFirst")?.getFullYear()).toBe(1999);
});
