import type {Officer} from '@curbmark/domain/officer';
import {createSeedId} from './seedIds';

export const OFFICER: Officer = {
  id: createSeedId(1, 1),
  email: 'officer@example.org',
  name: 'Dana Ortiz',
  role: 'officer',
  badgeNo: '214',
  active: true,
};

export const SECOND_OFFICER: Officer = {
  ...OFFICER,
  id: createSeedId(1, 2),
  email: 'officer2@example.org',
  name: 'Marcus Webb',
  badgeNo: '231',
};

export const ATTENDANT: Officer = {
  id: createSeedId(1, 3),
  email: 'attendant@example.org',
  name: 'Priya Nair',
  role: 'attendant',
  badgeNo: 'G12',
  active: true,
};

export const SUPERVISOR: Officer = {
  id: createSeedId(1, 4),
  email: 'supervisor@example.org',
  name: 'Helen Cho',
  role: 'supervisor',
  badgeNo: '7',
  active: true,
};

export const TEST_LOGINS = [OFFICER, SECOND_OFFICER, ATTENDANT, SUPERVISOR];
