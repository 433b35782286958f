import { useEffect } from 'react';

import type { BarcodeCameraProps, DatePickerProps, FormViews } from '@/platform/media';

export interface FakeFormViews extends FormViews {
  /** The props of the views that are mounted. A test calls their handlers. */
  mounted: { datePicker?: DatePickerProps; barcodeCamera?: BarcodeCameraProps };
}

export function createFakeFormViews(): FakeFormViews {
  const mounted: FakeFormViews['mounted'] = {};

  function createView<Name extends keyof typeof mounted>(
    name: Name,
  ): (props: (typeof mounted)[Name]) => null {
    const setProps = (props?: (typeof mounted)[Name]): void => {
      mounted[name] = props;
    };
    return function FakeView(props) {
      useEffect(() => {
        setProps(props);
        return () => setProps();
      }, [props]);
      return null;
    };
  }

  return {
    mounted,
    datePickerPresentation: 'dialog',
    DatePicker: createView('datePicker'),
    BarcodeCamera: createView('barcodeCamera'),
  };
}
