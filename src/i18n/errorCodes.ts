import type { en } from './en';

type Texts = typeof en;

/** The key of any text in the `errors` group of a topic, such as `common.errors.storageFull`. */
export type ErrorCode = {
  [Topic in keyof Texts]: Texts[Topic] extends { errors: infer ErrorTexts }
    ? `${Topic}.errors.${keyof ErrorTexts & string}`
    : never;
}[keyof Texts];
