import {billing} from './billing';
import {camera} from './camera';
import {config} from './config';
import {connectivity} from './connectivity';
import {DateTimeInput} from './DateTimeInput';
import {documentPicker} from './documentPicker';
import {haptics} from './haptics';
import {health} from './health';
import {identity} from './identity';
import {keepAwake} from './keepAwake';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {notifications} from './notifications';
import {photoPicker} from './photoPicker';
import {share} from './share';
import {SignInButton} from './SignInButton';
import {createSocket} from './socket';
import {tokenStorage} from './tokenStorage';

export const platformServices = {
  billing,
  camera,
  config,
  connectivity,
  createSocket,
  DateTimeInput,
  documentPicker,
  fetch: request => fetch(request),
  haptics,
  health,
  identity,
  keepAwake,
  lifecycle,
  links,
  notifications,
  photoPicker,
  share,
  SignInButton,
  tokenStorage,
};
