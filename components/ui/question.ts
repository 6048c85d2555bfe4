/** A question before something that cannot be taken back. */
export interface Question {
  title: string;
  body: string;
  yes: string;
  no: string;
}
