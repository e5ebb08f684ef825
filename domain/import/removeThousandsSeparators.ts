const THOUSANDS_SEPARATOR = /(\d)[,. ](?=\d{3}\b)/g;

/** A device or a spreadsheet groups digits by its locale: "1,300", "1.300" or "1 300". */
export function removeThousandsSeparators(text: string): string {
  return text.replace(THOUSANDS_SEPARATOR, "$1");
}
