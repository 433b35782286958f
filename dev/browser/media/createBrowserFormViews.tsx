import { parseISO } from 'date-fns/parseISO';

import { toDateText } from '@/domain/forms/dates';
import type { FormViews } from '@/platform/media';

const SCANNED_TEXT = 'V-2027-0042';

export function createBrowserFormViews(): FormViews {
  return {
    datePickerPresentation: 'inline',
    DatePicker: ({ date, onChange }) => (
      <input
        type="date"
        aria-label="Simulated date picker"
        defaultValue={toDateText(date)}
        onChange={({ target }) => target.value && onChange(parseISO(target.value))}
        style={{ padding: 14, font: '18px sans-serif' }}
      />
    ),
    BarcodeCamera: ({ isTorchOn, onScan }) => (
      <button
        aria-label="Scan the simulated barcode"
        onClick={() => onScan(SCANNED_TEXT)}
        style={{
          position: 'absolute',
          inset: 0,
          border: 0,
          background: isTorchOn ? '#8a8f93' : '#33383b',
        }}
      >
        <div style={{ display: 'inline-block', padding: 14, background: 'white', color: 'black' }}>
          <div
            style={{
              width: 170,
              height: 70,
              background:
                'repeating-linear-gradient(90deg, #000 0 2px, #fff 0 5px, #000 0 10px, #fff 0 12px)',
            }}
          />
          Click to scan {SCANNED_TEXT}
        </div>
      </button>
    ),
  };
}
