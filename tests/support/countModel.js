/**
 * What a person would expect of a count, written apart from the app's rules. `codes` maps each code
 * to `{ names, pack, isWeighed }`, and quantities are whole units.
 */
export function createCountModel(codes) {
  const model = {
    counts: {},
    announced: [],
    open: null,
    continuous: false,
    asksNames: true,
  };

  const add = (name, units) => {
    model.counts[name] = (model.counts[name] ?? 0) + units;
  };
  const isNumber = text => /^\d{1,7}$/.test(text);

  function saveSheet() {
    const { name, text, pack, replaces } = model.open;
    if (isNumber(text)) {
      model.counts[name] = replaces ? 0 : model.counts[name];
      add(name, text * pack);
      model.open = null;
    }
  }

  function saveNewItem() {
    const { code, text } = model.open;
    const name = /\D/.test(text) ? text : code;
    codes[code] = { names: [`${name}@${code}`], pack: 1 };
    add(codes[code].names[0], isNumber(text) ? Number(text) : 1);
    model.open = null;
  }

  function dismiss() {
    const { owed, kind, text, name, code } = model.open;
    if (owed || (kind === 'quantity' && text)) {
      model.announced.push(name ?? code);
    }
    model.open = null;
  }

  function take(code, times) {
    const { names = [], pack, isWeighed } = codes[code] ?? {};
    const name = names.length === 1 ? names[0] : undefined;
    const { open, continuous } = model;
    const asked = { code, name, times, text: '', owed: true };
    if (continuous && name && pack && !isWeighed) {
      add(name, pack * times);
    } else if (continuous && open?.code === code && open.kind !== 'quantity') {
      open.times += 1;
    } else if (open) {
      model.announced.push(name ?? code);
    } else if (name) {
      model.open = { ...asked, kind: pack ? 'quantity' : 'pack', pack };
    } else {
      model.open = { ...asked, kind: names.length ? 'pick' : 'create' };
      if (!names.length && !model.asksNames) {
        saveNewItem();
        model.open = continuous ? null : sheetFor(codes[code].names[0]);
      }
    }
  }

  function sheetFor(name) {
    return { kind: 'quantity', name, text: '', pack: 1, replaces: true };
  }

  function answer(meaning) {
    const { code, times } = model.open;
    codes[code] = { ...codes[code], ...meaning };
    model.open = null;
    take(code, times);
  }

  const when =
    (kind, act) =>
    (...args) =>
      model.open?.kind === kind && act(...args);

  model.actions = {
    scan(code) {
      const { kind, text } = model.open ?? {};
      if (kind === 'create') {
        saveNewItem();
      } else if (kind === 'quantity') {
        (text ? saveSheet : dismiss)();
      }
      take(code, 1);
    },
    type(text) {
      if (['quantity', 'create'].includes(model.open?.kind)) {
        model.open.text += text;
      }
    },
    enter() {
      const { kind, text } = model.open ?? {};
      if (text) {
        (kind === 'create' ? saveNewItem : saveSheet)();
      }
    },
    tapLine(name) {
      model.open ??= sheetFor(name);
    },
    plusOne: when('quantity', () => {
      add(model.open.name, model.open.pack);
      model.open.owed = false;
    }),
    tapOutside: when('quantity', () => model.open.text || dismiss()),
    cancel: () => model.open && dismiss(),
    nameLater: when('create', stopAsking => {
      model.open.text = isNumber(model.open.text) ? model.open.text : '';
      model.asksNames &&= !stopAsking;
      saveNewItem();
    }),
    link: when('create', name => answer({ names: [name], pack: 1 })),
    pick: when('pick', name => answer({ names: [name] })),
    packSize: when('pack', pack => answer({ pack })),
    switchMode() {
      model.continuous = !model.continuous;
    },
    restart() {
      model.open = null;
    },
  };
  return model;
}
