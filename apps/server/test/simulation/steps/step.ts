/**
 * Something that can happen. `subject` picks what it happens to, and if there is nothing, another
 * step is drawn. `act` gives the outcome. `weight` is how often it is drawn.
 */
export const step = (name: string, weight: number, subject, act) => ({
  name,
  weight,
  subject,
  act,
});

export const always = () => true;

export const members = (books) => books.workers.filter(({ isDeleted }) => !isDeleted);
export const aMember = ({ dice, books }) => dice.pick(members(books));

export const anApplication =
  (suits) =>
  ({ choose, books }) =>
    choose(books.applications, (application) => suits(application, books));

/** A deleted account has no session to act with. */
export const ofAMember = (subject) => (world) => {
  const application = subject(world);
  return application?.worker.isDeleted ? undefined : application;
};
