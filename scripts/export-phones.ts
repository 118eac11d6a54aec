// Bundles the app for iOS and Android, which catches imports that only a browser accepts.
import { exportPhones } from './expo';

void exportPhones();
