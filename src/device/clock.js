import { momentAt } from '../domain/dates';

export const clock = {
  now() {
    const time = new Date();
    return momentAt(time.getTime(), -time.getTimezoneOffset());
  },
};
