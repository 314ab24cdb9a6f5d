import {deliverUnfinishedPurchases} from '../../tools/purchaseDelivery';

const deliverRefusedPurchase = async code => {
  const billing = {
    getUnfinishedPurchases: async () => [{receipt: 'receipt'}],
    finish: jest.fn(async () => {}),
  };
  const api = {post: () => Promise.reject({code})};
  const {undeliveredCount} = await deliverUnfinishedPurchases({api, billing});
  return {
    isFinished: billing.finish.mock.calls.length > 0,
    isOwed: undeliveredCount > 0,
  };
};

it.each([
  ['network_error', {isFinished: false, isOwed: true}],
  ['invalid_receipt', {isFinished: false, isOwed: true}],
  ['purchase_of_another_user', {isFinished: false, isOwed: false}],
  ['purchase_revoked', {isFinished: true, isOwed: false}],
])('leaves a purchase refused with %s as %j', async (code, expected) => {
  expect(await deliverRefusedPurchase(code)).toEqual(expected);
});
