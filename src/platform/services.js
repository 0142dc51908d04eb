import {billing} from './billing';
import {config} from './config';
import {connectivity} from './connectivity';
import {DateTimeInput} from './DateTimeInput';
import {haptics} from './haptics';
import {identity} from './identity';
import {keepAwake} from './keepAwake';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {share} from './share';
import {createSocket} from './socket';
import {tokenStorage} from './tokenStorage';

export const platformServices = {
  billing,
  config,
  connectivity,
  createSocket,
  DateTimeInput,
  fetch: request => fetch(request),
  haptics,
  identity,
  keepAwake,
  lifecycle,
  links,
  share,
  tokenStorage,
};
