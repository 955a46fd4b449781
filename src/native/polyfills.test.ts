import './polyfills';
import {defineTimeZoneTests} from '../../test/support/timeZoneTests';

it("replaces the engine's DateTimeFormat", () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

defineTimeZoneTests();
