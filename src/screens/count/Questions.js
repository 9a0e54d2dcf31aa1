import {
  useEffect,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import { listenForScans } from '../../components/scanning/keyStream.js';
import { t } from '../../i18n/index.js';
import PackSizePanel from '../catalogue/PackSizePanel.js';
import PickItemPanel from '../common/PickItemPanel.js';
import QuantitySheet from './QuantitySheet.js';
import QuickCreatePanel from './QuickCreatePanel.js';

function WhichItem({ question, answer }) {
  return (
    <PickItemPanel
      items={question.matches.map(match => match.item)}
      note={t('count.pickText')}
      close={item =>
        item ? answer('pick', { itemId: item.id }) : answer('cancel')
      }
    />
  );
}

function HowManyInPack({ question, answer }) {
  return (
    <PackSizePanel
      key={question.id}
      item={question.item}
      code={question.code}
      onAnswer={packSize => answer('packSize', { packSize })}
      onClose={() => answer('cancel')}
    />
  );
}

const PANELS = {
  quantity: QuantitySheet,
  create: QuickCreatePanel,
  pick: WhichItem,
  pack: HowManyInPack,
};

/** Draws a scan session's question, and each that follows it. It closes when there is none. */
export default function Questions({ session, inventoryId, listener, close }) {
  const latest = useSyncExternalStore(session.subscribe, session.getQuestion);
  // The last question stays in view while the sheet slides away.
  const shown = useRef({ question: latest, isClosing: false }).current;
  shown.isClosing ||= !latest;
  shown.question = shown.isClosing ? shown.question : latest;

  useEffect(() => {
    if (shown.isClosing) {
      close();
    }
  });
  // A question can outlive the screen that it came from. This runs before its panel starts to listen.
  useLayoutEffect(() => listenForScans(listener), [listener]);

  const { question } = shown;
  const Question = PANELS[question?.kind];
  return (
    question && (
      <Question
        inventoryId={inventoryId}
        question={question}
        send={session.send}
        answer={(type, rest) =>
          session.send({ type, to: question.id, ...rest })
        }
      />
    )
  );
}
