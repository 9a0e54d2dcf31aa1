export default {
  change: {
    add: '{{difference}} · ahora {{result}}',
    set: 'Fijado en {{result}} ({{difference}})',
    remove: 'Quitado ({{difference}})',
    price: 'Precio actualizado',
    zero: 'Contado como cero',
    link: 'Código {{code}} vinculado',
    merge: '{{code}} vinculado: {{difference}} · ahora {{result}}',
    lines_one: '{{number}} línea',
    lines_other: '{{number}} líneas',
    since: 'Cambió en otro teléfono · ahora {{result}}',
    overtaken: 'No se deshizo: otro teléfono lo cambió después.',
    partlyUndone_one:
      'Deshecho, salvo {{number}} que otro teléfono cambió después.',
    partlyUndone_other:
      'Deshecho, salvo {{number}} que otro teléfono cambió después.',
    undone: 'Deshecho',
    undoneAs: 'Deshecho: {{difference}}',
    undoneAs_remove: 'Volvió al conteo',
    undoneAs_price: 'Deshecho: vuelve el precio anterior',
    undoneAs_zero: 'Deshecho: otra vez sin contar',
    undoneAs_link: 'Deshecho: el código {{code}} ya no está vinculado',
  },
  history: {
    title: 'Historial',
    emptyTitle: 'Aún no hay cambios',
    emptyText: 'Aquí aparece lo que cuentas en este dispositivo.',
    undoLast: 'Deshacer el último cambio',
  },
};
