import { createElement } from 'react';
import type { NativeViews } from '../../src/platform/views';

/** Each view is a host element with its name as `testID`, so that a test can read and call its props. */
export const fakeViews: NativeViews = {
  HtmlView: props =>
    createElement('HtmlView', { ...props, testID: 'HtmlView' }),
  DatePicker: props =>
    createElement('DatePicker', { ...props, testID: 'DatePicker' }),
  BarChart: props =>
    createElement('BarChart', { ...props, testID: 'BarChart' }),
};
