import {billing} from './billing';
import {config} from './config';
import {connectivity} from './connectivity';
import {DateTimeInput} from './DateTimeInput';
import {haptics} from './haptics';
import {identity} from './identity';
import {keepAwake} from './keepAwake';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {tokenStorage} from './tokenStorage';

export const platformServices = {
  billing,
  config,
  connectivity,
  DateTimeInput,
  fetch: request => fetch(request),
  haptics,
  identity,
  keepAwake,
  lifecycle,
  links,
  tokenStorage,
};
