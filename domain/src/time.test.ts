import {defineTimeZoneTests} from '../../test/support/timeZoneTests';

defineTimeZoneTests();
