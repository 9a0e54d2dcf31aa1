import { ONE } from '../quantity.js';
import { draftWithKey, readDraft, unitOf } from './entries.js';
import {
  answerWith,
  close,
  lookUp,
  refuseAnswer,
  saveDraft,
  saveSheet,
} from './flowSteps.js';
import { withKey } from './keyRuns.js';

/** Hands `next` the scan as quick-create now has it: the code in the field, and any quantity. */
function withCorrectedScan(question, settings, next) {
  const { id, scan, draft } = question;
  const asScanned = { draft: { ...draft, name: '', price: '' } };
  const { value, error } = readDraft(asScanned, {}, settings);
  return error
    ? refuseAnswer(question, error)
    : next({
        id,
        code: value.values.barcode,
        tally: scan.tally,
        typed: draft.quantity,
      });
}

const linkThenScan = ({ item, code, packSize }, scanAgain) =>
  answerWith({
    name: 'link',
    itemId: item.id,
    subject: item.name,
    code,
    packSize,
    scanAgain,
  });

const edited = (question, changes) => ({
  question: { ...question, ...changes, error: null },
});

/** For each kind of question, the answers that it takes. */
export const ANSWERS = {
  quantity: {
    key: (question, { key }, settings) =>
      key === 'Enter'
        ? saveSheet(question, question.mainAction, settings)
        : edited(question, { typed: withKey(question.typed, key) }),
    edit: (question, { text }) => edited(question, { typed: text }),
    countIn: (question, { inPacks }) => edited(question, { inPacks }),
    step: (question, { by }) =>
      answerWith({
        name: 'add',
        itemId: question.row.id,
        quantity: by * unitOf(question) * ONE,
        subject: question.row.name,
        keepsSheet: true,
      }),
    save: (question, { action }, settings) =>
      saveSheet(question, action, settings),
    remove: ({ row }) =>
      answerWith({ name: 'remove', itemId: row.id, subject: row.name }),
    tapOutside: question => (question.typed.trim() ? {} : close(question)),
  },

  create: {
    key(question, { key }, settings) {
      const { draft, isLinking } = question;
      if (isLinking) {
        return {};
      }
      if (key !== 'Enter') {
        // With no scan the name came from a search, so only the quantity is left to type.
        return edited(question, {
          draft: question.scan
            ? draftWithKey(draft, key)
            : { ...draft, quantity: withKey(draft.quantity, key) },
        });
      }
      return draft.name || draft.quantity
        ? saveDraft(question, {}, settings)
        : {};
    },
    edit: (question, { field, text }) =>
      edited(question, { draft: { ...question.draft, [field]: text } }),
    create: (question, { sharesBarcode }, settings) =>
      saveDraft(question, { needsName: true, sharesBarcode }, settings),
    nameLater(question, { stopAsking }, settings) {
      const draft = { ...question.draft, name: '' };
      const step = saveDraft({ ...question, draft }, { stopAsking }, settings);
      return step.task ? step : refuseAnswer(question, step.question.error);
    },
    showLinking: (question, { isLinking }) => edited(question, { isLinking }),
    link: (question, { item }, settings) =>
      withCorrectedScan(question, settings, scan =>
        linkThenScan({ item, code: scan.code, packSize: null }, scan),
      ),
    takeOffer: (question, { offer }, settings) =>
      withCorrectedScan(question, settings, scan =>
        offer.packSize === null
          ? { question: { ...offer, kind: 'pack', id: scan.id, scan } }
          : linkThenScan(offer, scan),
      ),
    countOwner: (question, event, settings) =>
      withCorrectedScan(question, settings, scan => ({
        question: null,
        ...lookUp(scan),
      })),
  },

  pick: {
    pick: ({ scan }, { itemId }) =>
      answerWith({ name: 'pick', code: scan.code, itemId, scanAgain: scan }),
  },

  pack: {
    packSize: ({ item, code, scan }, { packSize }) =>
      linkThenScan({ item, code, packSize }, scan),
  },
};
