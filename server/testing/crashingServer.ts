// The real server, which kills itself with SIGKILL at the step of a deletion named by CRASH_AT.
import { ERASERS } from '../services/deletion/erasers';
import { readSettings } from '../settings';
import { start } from '../start';

const die = () => new Promise(() => process.kill(process.pid, 'SIGKILL'));

void start(readSettings(process.env)).then(({ url, services: { photoStore, mailer } }) => {
  const { remove, put } = photoStore;
  const steps = {
    'before the commit': () => (ERASERS.users = die),
    'before the mail': () => (mailer.confirmDeletion = die),
    'after the commit': () => (photoStore.remove = die),
    'among the photos': () => (photoStore.remove = (keys) => remove(keys.slice(1)).then(die)),
    'before the scrub': () => (photoStore.remove = (keys) => remove(keys).then(die)),
    'in a late upload': () => {
      const deleted = new Promise((resolve) => {
        photoStore.remove = (keys) => remove(keys).then(resolve);
        // For when it is another process that deletes the account.
        process.once('SIGUSR2', resolve);
      });
      photoStore.put = async (key, bytes) => {
        if (!bytes.includes('late')) return put(key, bytes);
        console.log('Holding the upload');
        await deleted;
        await put(key, bytes).then(die);
      };
    },
  };
  steps[process.env.CRASH_AT]?.();
  console.log(`running at ${url}`);
});
