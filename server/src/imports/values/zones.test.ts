import {createZoneReader} from './zones';

const readZones = createZoneReader([
  {id: 'a', name: 'Downtown'},
  {id: 'b', name: 'Park & Ride'},
  {id: 'c', name: 'Main St, North'},
  {id: 'd', name: 'Lot 1.1'},
  {id: 'e', name: 'Lot 11'},
]);

it.each([
  ['DOWNTOWN', ['a']],
  ['Main St, North', ['c']],
  ['Park & Ride, downtown', ['a', 'b']],
  ['Main St, North; Downtown;', ['a', 'c']],
  ['Lot 11 and Downtown', ['a', 'e']],
  ['lot 1.1', ['d']],
  ['All zones', ['a', 'b', 'c', 'd', 'e']],
])('reads "%s"', (text, zoneIds) => {
  expect(readZones(text)).toEqual(zoneIds);
});

it('names the unknown zone of a list', () => {
  expect(readZones('Downtown, Uptown')).toMatchObject({
    code: 'unknownZone',
    params: {value: 'Uptown'},
  });
});

it('reads "1, 2" as two zones where a zone is named 12', () => {
  const zones = ['1', '2', '12'].map(name => ({id: `zone${name}`, name}));

  expect(createZoneReader(zones)('1, 2')).toEqual(['zone1', 'zone2']);
});

it('refuses a name that two zones have', () => {
  const zones = ['a', 'b'].map(id => ({id, name: 'Downtown'}));

  expect(createZoneReader(zones)('Downtown')).toMatchObject({code: 'ambiguousZone'});
});
