import { buildQrPayload, buildTransferTitle } from './transfer';

function buildItem(dueNumber, { index = 1, installmentCount = 1, label = 'Jan' } = {}) {
  return {
    installment: { dueNumber, index, installmentCount },
    child: { id: label, transferLabel: label },
  };
}

const TRANSFER = {
  bankAccount: '92124012340001567890123456',
  accountHolder: 'Odbiorca 1',
  amount: 12_00,
  title: 'Przelew ekspress',
};

describe('buildTransferTitle', () => {
  test('lists due codes in order, then the label', () => {
    const items = [buildItem(14), buildItem(12, { installmentCount: 2 })];

    expect(buildTransferTitle(items)).toBe('D12 R1, D14 Jan');
  });

  test('leaves out the installments when all are paid at once', () => {
    const items = [1, 2].map((index) => buildItem(12, { index, installmentCount: 2 }));

    expect(buildTransferTitle(items)).toBe('D12 Jan');
  });

  test('lists several installments of one due', () => {
    const items = [1, 2].map((index) => buildItem(12, { index, installmentCount: 3 }));

    expect(buildTransferTitle(items)).toBe('D12 R1 R2 Jan');
  });

  test('names each sibling once', () => {
    expect(buildTransferTitle([buildItem(14, { label: 'Ola' }), buildItem(14)])).toBe(
      'D14 Jan Ola',
    );
  });

  test('drops whole due codes from the end to fit 32 characters', () => {
    const items = [10, 11, 12, 13, 14, 15].map((number) =>
      buildItem(number, { label: 'Aleksandra' }),
    );

    expect(buildTransferTitle(items)).toBe('D10, D11, D12, D13 Aleksandra');
  });

  test('keeps the due when its installments alone would not fit', () => {
    const items = [2, 3, 4, 5, 6, 7, 8, 9, 10].map((index) =>
      buildItem(12, { index, installmentCount: 10 }),
    );

    expect(buildTransferTitle(items)).toBe('D12 Jan');
  });
});

describe('buildQrPayload', () => {
  test('matches the published example', () => {
    expect(buildQrPayload(TRANSFER)).toBe(
      '|PL|92124012340001567890123456|001200|Odbiorca 1|Przelew ekspress|||',
    );
  });

  test('lets the amount grow above six digits', () => {
    expect(buildQrPayload({ ...TRANSFER, amount: 12_345_67 }).split('|')[3]).toBe('1234567');
  });

  test('keeps Polish letters in the recipient, drops symbols and cuts it to 20', () => {
    const accountHolder = 'Łucja | Żółć-Wiśniewska & syn';

    expect(buildQrPayload({ ...TRANSFER, accountHolder }).split('|')[4]).toBe(
      'Łucja Żółć-Wiśniewsk',
    );
  });
});
