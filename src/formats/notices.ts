import type { formatsTexts } from '@/i18n/en/formats';

type PluralBase<Key> = Key extends `${infer Base}_other` ? Base : never;

/** To add a code, add its `_one` and `_other` texts to `formats.notices`. */
export type NoticeCode = PluralBase<keyof typeof formatsTexts.notices>;

/** One occurrence. `text` is a name or a value from the data, and is not translated. */
export interface NoticeItem {
  lineNumber?: number;
  /** The position of the feature in the file, from 1. */
  featureNumber?: number;
  text?: string;
}

/** A warning of an import, or a loss of an export. */
export interface Notice {
  code: NoticeCode;
  count: number;
  /** The first distinct occurrences. */
  items: NoticeItem[];
}

export interface NoticeLog {
  addNotice(code: NoticeCode, item?: NoticeItem, count?: number): void;
  listNotices(): Notice[];
}

const MAX_ITEM_COUNT = 200;

function isSameItem(first: NoticeItem, second: NoticeItem): boolean {
  return (
    first.text === second.text &&
    first.lineNumber === second.lineNumber &&
    first.featureNumber === second.featureNumber
  );
}

export function createNoticeLog(): NoticeLog {
  const noticesByCode = new Map<NoticeCode, Notice>();
  return {
    addNotice(code, item, count = 1) {
      const notice = noticesByCode.get(code) ?? { code, count: 0, items: [] };
      noticesByCode.set(code, notice);
      notice.count += count;
      const hasCapacity = notice.items.length < MAX_ITEM_COUNT;
      if (item && hasCapacity && !notice.items.some((other) => isSameItem(other, item))) {
        notice.items.push(item);
      }
    },
    listNotices: () => [...noticesByCode.values()].filter((notice) => notice.count > 0),
  };
}
