import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type Svg from 'react-native-svg';

import { Button, IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { getDashboardQuery } from '@/features/dashboard/queries';
import { useFormat } from '@/i18n/use-format';
import { MAX_AMOUNT } from '@/lib/money';
import { goBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { useAction } from '@/lib/use-action';
import { useRecordDraft } from '@/offline/use-create-record';
import { useAdapters } from '@/services/provider';

import { type BasketItem, isPayable, sumBasket } from './basket-items';
import { getBasketLayout } from './basket-layout';
import { SelectionList, SelectionSummary } from './basket-selection';
import { buildTransferTitle } from './transfer';
import { TransferDetails } from './transfer-details';
import { TransferQr } from './transfer-qr';
import { useBasketItems } from './use-basket-items';
import { useClaimPayment } from './use-claim-payment';

/** Everything is selected at first, or only the due that the user came from. */
function useSelection(items: BasketItem[]) {
  const { dueId } = useLocalSearchParams<{ dueId?: string }>();
  const { draft } = useRecordDraft<string[]>('claim');
  const [chosenKeys, setChosenKeys] = useState(draft);
  const defaultItems = items.filter((item) => !dueId || item.installment.dueId === dueId);
  const keys = chosenKeys ?? defaultItems.map((item) => item.key);
  return {
    selectedItems: items.filter((item) => keys.includes(item.key)),
    setSelectedItems: (selectedItems: BasketItem[]) =>
      setChosenKeys(selectedItems.map((item) => item.key)),
  };
}

function ShareButton({ svg }: { svg: Svg }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { runAction } = useAction();
  const shareImage = (base64: string) => sharing.sharePng({ fileName: 'skarbik-qr.png', base64 });
  return (
    <IconButton
      label={t('basket.shareQr')}
      icon="share-outline"
      onPress={() => svg.toDataURL((base64) => void runAction(() => shareImage(base64)))}
    />
  );
}

export function BasketScreen() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { recipient } = useCurrentClass();
  const query = useQuery(getDashboardQuery(useClassScope()));
  const { isBusy, runAction } = useAction();
  const claimPayment = useClaimPayment();
  const [svg, setSvg] = useState<Svg | null>(null);

  const items = useBasketItems(query.data?.familyInstallments).filter(isPayable);
  const { selectedItems, setSelectedItems } = useSelection(items);
  const insets = useSafeAreaInsets();
  const safeAreaHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const { isListInline, qrSize, isCompact } = getBasketLayout(safeAreaHeight, items.length);
  const Selection = isListInline ? SelectionList : SelectionSummary;
  const amount = sumBasket(selectedItems);
  const isValidAmount = amount > 0 && amount <= MAX_AMOUNT;
  const transfer = isValidAmount &&
    recipient && { ...recipient, amount, title: buildTransferTitle(selectedItems) };

  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      title={t('basket.emptyTitle')}
      message={t('basket.emptyMessage')}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
  const content = (
    <>
      <Selection items={items} selectedItems={selectedItems} onChange={setSelectedItems} />
      {amount === 0 && <Notice message={t('basket.nothingSelected')} />}
      {amount > MAX_AMOUNT && (
        <Notice tone="danger" message={t('basket.tooLarge', { limit: formatAmount(MAX_AMOUNT) })} />
      )}
      {transfer && (
        <TransferDetails transfer={transfer} isCompact={isCompact}>
          <TransferQr
            transfer={transfer}
            size={qrSize}
            isCompact={isCompact}
            onSvgChange={setSvg}
          />
        </TransferDetails>
      )}
    </>
  );

  return (
    <Screen title={t('basket.pay')} actions={transfer && svg && <ShareButton svg={svg} />}>
      <QueryView query={query}>{() => (items.length === 0 ? emptyState : content)}</QueryView>
      {transfer && (
        <Footer>
          <Button
            icon="checkmark"
            label={joinDetails(t('basket.paid'), formatAmount(amount))}
            isBusy={isBusy}
            onPress={() => runAction(() => claimPayment(selectedItems))}
          />
        </Footer>
      )}
    </Screen>
  );
}
