import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

// What a user does in the browser preview, for the end-to-end tests and the screenshots.

type Role = Parameters<Page["getByRole"]>[0];
type FileInput = Parameters<Page["setInputFiles"]>[1];

/** A sheet or dialog comes last in the document, so its control wins over one behind it. */
export function getControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressControl(page: Page, role: Role, name: string | RegExp) {
  return getControl(page, role, name).click();
}

export function pressButton(page: Page, name: string | RegExp) {
  return pressControl(page, "button", name);
}

/** Screens behind the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');
  return page
    .getByText(text, { exact: true })
    .and(exposedElements)
    .filter({ visible: true })
    .first();
}

export function pressText(page: Page, text: string | RegExp) {
  return getVisibleText(page, text).click();
}

export async function pressMenuItem(page: Page, menuName: string, itemName: string) {
  await pressButton(page, menuName);
  await pressControl(page, "menuitem", itemName);
}

export function openTab(page: Page, name: string) {
  return pressControl(page, "tab", name);
}

export function typeText(page: Page, label: string, text: string) {
  return getControl(page, "textbox", label)
    .or(getControl(page, "searchbox", label))
    .fill(text);
}

export async function pickFile(page: Page, buttonName: string | RegExp, file: FileInput) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

/** Returns the download that the button starts, in the form that `pickFile` takes. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: "application/octet-stream", buffer };
}

export function selectPassage(page: Page, label: string, passage: string) {
  return getControl(page, "textbox", label).evaluate((input: HTMLTextAreaElement, text) => {
    const start = input.value.indexOf(text);
    if (start === -1) throw new Error(`The input does not contain passage=${text}`);
    input.focus();
    input.setSelectionRange(start, start + text.length);
  }, passage);
}
