import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import LatePill from '../../components/controls/LatePill.js';
import Panel from '../../components/overlays/Panel.js';
import RadioRow from '../../components/controls/RadioRow.js';
import { t } from '../../i18n/index.js';
import { counting } from '../../utils/describe.js';

function Side({ title, contents }) {
  // Each number stays on the line of what it counts.
  const figures = ['items', 'inventories', 'lines'].map(kind =>
    counting(`merge.${kind}`, contents[kind]).replace(' ', '\u00a0'),
  );
  return (
    <View accessible>
      <AppText kind="note" tone="muted">
        {title}
      </AppText>
      <AppText kind="strong">{figures.join(', ')}</AppText>
    </View>
  );
}

/** Closes with 'merge', 'relabel' or 'replace'. */
export default function MergePanel({ sides, close }) {
  const { local, account, joined, currencies, fromAccount } = sides;
  const [plan, setPlan] = useState('merge');
  return (
    <Panel
      title={t(fromAccount ? 'merge.formerTitle' : 'merge.title')}
      onClose={close}
    >
      {fromAccount && <AppText>{t('merge.formerText')}</AppText>}
      <Side title={t('merge.local')} contents={local} />
      <Side title={t('merge.account')} contents={account} />
      <AppText>
        {t('merge.mergeText')}{' '}
        {joined ? counting('merge.joined', joined) : t('merge.noneJoined')}
      </AppText>
      {currencies && (
        <View>
          <AppText kind="strong" tone="warning">
            {t('merge.currencies', currencies)}
          </AppText>
          <RadioRow
            label={t('merge.currencies', currencies)}
            options={[
              { value: 'merge', title: t('merge.blankPrices') },
              { value: 'relabel', title: t('merge.relabelPrices', currencies) },
            ]}
            value={plan}
            onChange={setPlan}
          />
        </View>
      )}
      <LatePill title={t('merge.merge')} onPress={() => close(plan)} />
      <AppText>{t('merge.replaceText')}</AppText>
      <LatePill
        look="danger"
        title={t('merge.replace')}
        onPress={() => close('replace')}
      />
    </Panel>
  );
}
