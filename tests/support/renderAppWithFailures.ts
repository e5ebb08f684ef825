import { getPageImageFileName, getThumbnailFileName } from "@/domain/imageFileNames";
import { renderApp } from "./renderApp";
import { seedBook, seedPhrase } from "./seedLibrary";

export const WRITE_ERROR = "That couldn’t be saved. Nothing was changed, so you can try again.";
export const SOURCE_TEXT = "The tide turned at dusk. Nobody saw the boat.";

/** Renders the app with one book, page and phrase. `failNextCommit` fails one transaction. */
export async function renderAppWithFailures() {
  let commitError: Error | null = null;

  const app = await renderApp(async (library, { connection }) => {
    const thumbnailPath = getThumbnailFileName("book");
    const imagePaths = [getPageImageFileName("source", 0)];
    const bookId = await seedBook(library, { id: "book", title: "The Salt Road", thumbnailPath });
    await seedPhrase(library, {
      text: "The tide turned",
      tagNames: ["Life/Values"],
      source: { id: "source", bookId, kind: "camera", imagePaths, text: SOURCE_TEXT },
    });

    const { executeScript } = connection;
    connection.executeScript = (script) => {
      if (script !== "COMMIT" || commitError === null) return executeScript(script);
      const rejection = Promise.reject(commitError);
      commitError = null;
      return rejection;
    };
  });

  function failNextCommit(message = "disk I/O error") {
    commitError = new Error(message);
  }

  return { ...app, failNextCommit };
}
