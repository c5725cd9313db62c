import { createContent, truncateContent } from './fakeFileContent';

const SIGN_IN_PAGE = '<!DOCTYPE html>\n<html><body>Sign in to the hotel Wi-Fi</body></html>';

/** `editDocument` changes the decoded JSON document in place. */
const createJsonEdit = (editDocument) => (response) => {
  const document = JSON.parse(response.content.body);
  editDocument(document);
  return { ...response, content: createContent(JSON.stringify(document)) };
};

/** Faults for `host.addFault`. Each maps the host's `{ status, content }` to what it sends. */
export const faults = {
  captivePortal: () => ({ status: 200, content: createContent(SIGN_IN_PAGE) }),
  connectionReset: () => Promise.reject(new Error('Connection reset')),
  noResponse: () => new Promise(() => {}),
  shortFile: ({ status, content }) => ({ status, content: truncateContent(content, 0.5) }),
  longFile: ({ status, content }) => ({
    status,
    content: createContent(`${content.body} `, content.sizeBytes + 1),
  }),
  corruptFile: ({ status, content }) => ({
    status,
    content: createContent('corrupt', content.sizeBytes),
  }),
  omitMd5: createJsonEdit((manifest) => manifest.files.forEach((file) => delete file.md5)),

  createStatus: (status) => () => ({ status, content: createContent('') }),
  createBody: (body) => () => ({ status: 200, content: createContent(body) }),
  createDelay: (delayMs) => (response) =>
    new Promise((resolve) => setTimeout(resolve, delayMs, response)),
  createJsonEdit,
};
