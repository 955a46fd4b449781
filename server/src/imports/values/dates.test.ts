import {createDateReader} from './dates';

function readDates(texts, dateOrder) {
  return texts.map(createDateReader(texts, {dateOrder, timeZone: 'America/Los_Angeles'}));
}

it.each([
  '2027-02-03',
  '2027/2/3',
  '20270203',
  '2027-02-03 00:00:00',
  '2027-02-03T00:00:00.000Z',
  '2027-02-04T07:59:59Z',
  '2027-02-04 07:59:59+00',
  '2027-02-04 07:59:59 UTC',
  '3 Feb 2027',
  '03-FEB-27',
  'Feb. 3rd, 2027',
  'Wednesday, February 3, 2027',
  '3 de febrero de 2027',
  '46421',
])('reads "%s" as February 3', text => {
  expect(readDates([text])).toEqual(['2027-02-03']);
});

it.each([
  ['12/31/2027', '2027-02-03'],
  ['12/31/27 11:59 PM', '2027-02-03'],
  ['31.12.2027', '2027-03-02'],
])('lets "%s" settle the order of 02/03/2027', (evidence, date) => {
  expect(readDates(['02/03/2027', evidence])).toEqual([date, '2027-12-31']);
});

it('refuses a date whose order no other date settles', () => {
  expect(readDates(['02/03/2027', '2027-12-31'])[0]).toMatchObject({code: 'ambiguousDate'});
});

it('accepts a date that is the same in both orders', () => {
  expect(readDates(['01/01/2027'])).toEqual(['2027-01-01']);
});

it('applies dateOrder', () => {
  expect(readDates(['02/03/2027'], 'dayFirst')).toEqual(['2027-03-02']);
});

it('refuses a file that mixes both orders', () => {
  expect(readDates(['12/31/2027', '31/12/2027'])[1]).toMatchObject({code: 'mixedDateOrders'});
});

it.each(['2027-02-30', '13/13/2027', 'Feb 2027', '12/31', '2027', '1/1/202', 'never'])(
  'refuses "%s"',
  text => {
    expect(readDates([text])).toMatchObject([{code: 'invalidDate'}]);
  },
);
