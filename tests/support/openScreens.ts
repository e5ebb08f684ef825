import { openTab, pressButton, pressMenuItem } from "./userActions";

// These expect the book "The Salt Road" and the phrase "The tide turned".

export function openPhrase() {
  return pressButton(/The tide turned/);
}

export async function openSource() {
  await openPhrase();
  await pressButton("Open page");
}

export async function openBook() {
  await openTab("Books");
  await pressButton(/The Salt Road/);
}

export async function openPhraseTextForm() {
  await openPhrase();
  await pressMenuItem("More actions", "Edit text");
}

export async function openNoteForm() {
  await openPhrase();
  await pressButton("Add a note");
}

export async function openBookForm() {
  await openBook();
  await pressMenuItem("More actions", "Edit");
}

export async function openBookCommentForm() {
  await openBook();
  await pressButton("Add a comment");
}

export async function openTagForm() {
  await openTab("Tags");
  await pressButton("New tag");
}
