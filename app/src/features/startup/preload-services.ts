import { device } from '@/device/device.ts';
import { loadSignedInServices } from './account-services.ts';

// Reads the database while the router starts. After a failure, the providers load again and show it.
loadSignedInServices(device).catch(() => undefined);
