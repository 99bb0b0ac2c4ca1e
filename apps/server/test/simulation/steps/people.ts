import { bankAccountForm, documentsForm, profileForm } from '@single-shift/rules';
import sharp from 'sharp';
import { deleteAccount } from '../../../src/features/account/delete-account.ts';
import { saveProfile } from '../../../src/features/account/index.ts';
import { recordDocuments } from '../../../src/features/account/limits.ts';
import { signUp } from '../../../src/features/auth/index.ts';
import * as identity from '../../../src/features/identity/index.ts';
import { requestExchange } from '../../../src/features/points/exchanges/request.ts';
import { failExchange, fulfilExchange } from '../../../src/features/points/exchanges/settle.ts';
import { adjustPoints } from '../../../src/features/points/index.ts';
import { cardUntil, MINOR_DOCUMENTS, ON_VISA } from '../../support/lawful.ts';
import { BANK_ACCOUNT, PASSWORD, PROFILE, uniqueEmail } from '../../support/samples.ts';
import { DAY, dateAt } from '../model/books.ts';
import * as model from '../model/people.ts';
import { aMember, members, step } from './step.ts';

export const MEMBERS = 6;
const ADDRESS = '127.0.0.1';

const PHOTO = await sharp({ create: { width: 400, height: 400, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

/** An adult, a student on a visa, or someone who turns 18 within two months. */
function someone({ dice, books }) {
  const birthDate = dateAt(books.now - Math.floor(18 * 365.25 - dice.between(10, 60)) * DAY);
  return dice.pick([
    {},
    {},
    { facts: ON_VISA, documents: cardUntil('2035-01-01') },
    { facts: { birthDate }, documents: MINOR_DOCUMENTS },
  ]);
}

export async function join(world) {
  const { as, staff, books } = world;
  const { facts, documents } = someone(world);
  const profile = profileForm.parse({ ...PROFILE, ...facts });
  const credentials = { email: uniqueEmail(), password: PASSWORD };
  const { workerId: id } = await signUp(as({ kind: 'visitor' }), credentials);
  await saveProfile(as({ kind: 'worker', id }), profile);
  if (documents) await recordDocuments(as(staff), id, documentsForm.parse(documents));
  model.join(books, { id, birthDate: profile.birthDate, workStatus: profile.workStatus });
  return 'ok';
}

async function verify({ as, staff }, worker) {
  const self = as({ kind: 'worker', id: worker.id });
  await identity.startUpload(self, 'passport');
  for (const side of ['front', 'selfie']) await identity.uploadPhoto(self, worker.id, side, PHOTO);
  await identity.submitIdentity(self, 'passport');
  await identity.verifyIdentity(as(staff), worker.id);
  worker.isVerified = true;
  if (worker.account) worker.account.needsApproval = false;
  return 'ok';
}

/** For what asks for a password. Checking one costs as much as twenty other steps. */
const seldomUnless = (suits) => (world) => {
  const worker = aMember(world);
  return suits(worker, world.books) || world.dice.chance(0.1) ? worker : undefined;
};
const aSaver = seldomUnless(({ account }) => !account);
const aLeaver = seldomUnless(
  (worker, books) => worker.applications.length > 0 && !model.hasTies(books, worker),
);
const hasRoom = ({ books }) => members(books).length < MEMBERS;
const anUnverified = ({ dice, books }) =>
  dice.pick(members(books).filter((each) => !each.isVerified));
const anExchange = ({ choose, books }) =>
  choose(books.exchanges, ({ status }) => status === 'pending');

export const peopleSteps = [
  step('join', 20, hasRoom, join),
  step('verify identity', 20, anUnverified, verify),

  step('save bank account', 20, aSaver, ({ asWorker, dice }, worker) => {
    const account = { number: `${dice.between(1e6, 9e6)}`, needsApproval: dice.chance(0.4) };
    const form = bankAccountForm.parse({
      ...BANK_ACCOUNT,
      number: account.number,
      ...(account.needsApproval && { holderKana: 'タニン タロウ' }),
      ...(worker.account && { password: PASSWORD }),
    });
    return asWorker(
      worker,
      (self) => identity.saveBankAccount(self, form, ADDRESS),
      () => Object.assign(worker, { account }),
    );
  }),

  step('delete account', 6, aLeaver, ({ asWorker, books }, worker) =>
    asWorker(
      worker,
      // Its session goes with it, so it has no retry.
      (self) => (worker.isDeleted ? worker.id : deleteAccount(self, PASSWORD, ADDRESS)),
      () => model.deleteAccount(books, worker),
    ),
  ),

  step('adjust points', 6, aMember, ({ asStaff, dice }, worker) => {
    const delta = dice.pick([500, 500, 499, 20, -300]);
    return asStaff(
      (staff) => adjustPoints(staff, worker.id, { delta, reason: 'お礼' }),
      () => model.addPoints(worker, delta),
    );
  }),

  step('exchange points', 6, aMember, ({ asWorker, books }, worker) =>
    asWorker(
      worker,
      (self) => requestExchange(self, model.CARD_POINTS),
      (id) => model.requestCard(books, worker, id),
    ),
  ),

  step('settle exchange', 12, anExchange, ({ asStaff, dice }, exchange) => {
    const [status, settle] = dice.pick([
      ['fulfilled', fulfilExchange],
      ['failed', failExchange],
    ]);
    return asStaff(
      (staff) => settle(staff, exchange.id, `text for ${exchange.id}`),
      () => model.settleCard(exchange, status),
    );
  }),
];
