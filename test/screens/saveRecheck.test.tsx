import {fireEvent, screen} from '@testing-library/react-native';
import {findVerdict, renderPatrol} from '../support/renderPatrol';
import {
  checkPlate,
  fillField,
  fillTicketForm,
  openTab,
  pressButton,
} from '../support/screenActions';

async function writeTicket(plate) {
  await checkPlate(plate);
  await findVerdict('Not paid');
  await pressButton('Issue Ticket');
  await fillTicketForm();
}

/** Does not wait for the print job, which cannot end on a manual clock. */
async function saveTicket(plate) {
  await checkPlate(plate);
  await pressButton('Issue Ticket');
  await fillTicketForm();
  await pressButton('Save');
  await screen.findByText('Issued');
}

describe('when the driver pays while the officer is writing', () => {
  beforeEach(async () => {
    const {feed} = await renderPatrol({syncMode: 'returnToBase'});
    await writeTicket('ABC123');
    await feed.postSessions({});
    await pressButton('Save');
  });

  it('issues nothing after "Do not issue"', async () => {
    await pressButton('Do not issue');

    await pressButton('Back');
    await pressButton('Discard');
    await openTab('Tickets');
    expect(await screen.findByText('No tickets this shift')).toBeOnTheScreen();
  });

  it('records the Legal verdict after "Issue anyway"', async () => {
    await pressButton('Issue anyway');

    expect(await screen.findByText('Legal when issued')).toBeOnTheScreen();
  });
});

it('does not ask about a vehicle that the officer already saw as Legal', async () => {
  await renderPatrol({sessions: [{}]});

  await saveTicket('ABC123');

  expect(screen.getByText('Legal when issued')).toBeOnTheScreen();
});

it('asks when the officer changes the plate to another one that has paid', async () => {
  await renderPatrol({sessions: [{}, {externalId: 'session-2', plate: 'A8C123'}]});
  await checkPlate('ABC123');
  await pressButton('Issue Ticket');
  await fillTicketForm();
  await fillField('Plate', 'A8C123');

  await pressButton('Save');

  expect(await screen.findByText('This vehicle is Legal now')).toBeOnTheScreen();
});

it('asks when a payment without a state matches the plate of a visitor', async () => {
  await renderPatrol({sessions: [{state: null}]});
  fireEvent(await screen.findByLabelText('State'), 'valueChange', 'NV');
  await writeTicket('ABC123');

  await pressButton('Save');

  expect(await screen.findByText('This driver may have paid')).toBeOnTheScreen();
});

it.each([
  ['wifi', 'Pay-by-cell ended 1:05 PM · Live check 1:30 PM'],
  ['offline', 'Pay-by-cell ended 1:05 PM · Checked 1:30 PM · cached 1:30 PM'],
])(
  'shows the evidence of a check made on the network type %s',
  async (networkType, expectedText) => {
    const {device} = await renderPatrol({sessions: [{endAt: '2027-01-08T21:05:00Z'}]});
    device.network.networkType.setValue(networkType);

    await saveTicket('ABC123');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
