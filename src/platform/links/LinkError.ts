/** No installed app opened a URL. The message leaves out the URL, which holds the user's text. */
export class LinkError extends Error {
  readonly code = 'link_not_opened';

  constructor(cause?: unknown) {
    super('no app handles the scheme of url', { cause });
    this.name = 'LinkError';
  }
}
