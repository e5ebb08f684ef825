import { PAGE_NUMBER } from "@/domain/text/pageNumbers";

const BARE_PAGE_NUMBER = new RegExp(String.raw`^${PAGE_NUMBER}(\s*[-–,]\s*${PAGE_NUMBER})*$`, "i");

/** Whether `pageLabel` reads well after "p.": "83", "xii" and "12-13" do, "Loc 2851" does not. */
export function isBarePageNumber(pageLabel: string): boolean {
  return BARE_PAGE_NUMBER.test(pageLabel.normalize("NFKC"));
}
