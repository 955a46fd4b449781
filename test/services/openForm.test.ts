import {signInDevice} from '../../dev/backend/headlessDevice';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {createTestServices} from '../support/testServices';

const FORM = {
  parentRoutes: [],
  route: {key: 'ZoneForm-1', name: 'ZoneForm'},
  editedValues: {name: 'Harbor'},
};

let services;

beforeEach(async () => {
  services = await createTestServices({officer: SUPERVISOR, syncMode: null});
  services.openFormStore.setOpenForm(FORM);
  await services.sessionStore.clearSession('rejectedToken');
});

it('has no open form while nobody is signed in', () => {
  expect(services.openFormStore.getOpenForm()).toBeNull();
});

it('hides the open form from another user', async () => {
  await signInDevice(services.backend, services, OFFICER);

  expect(services.openFormStore.getOpenForm()).toBeNull();
});

it('returns the open form when its user signs in again', async () => {
  await signInDevice(services.backend, services, SUPERVISOR);

  expect(services.openFormStore.getOpenForm()).toMatchObject(FORM);
});
