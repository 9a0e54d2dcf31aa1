export default {
  change: {
    add: '{{difference}} · ahora {{result}}',
    set: 'Fijado en {{result}} ({{difference}})',
    remove: 'Quitado ({{difference}})',
    price: 'Precio actualizado',
    undone: 'Deshecho',
    undoneAs: 'Deshecho: {{difference}}',
    undoneAs_remove: 'Volvió al conteo',
    undoneAs_price: 'Deshecho',
  },
  history: {
    title: 'Historial',
    emptyTitle: 'Aún no hay cambios',
    emptyText: 'Aquí aparece lo que cuentas en este dispositivo.',
    undoLast: 'Deshacer el último cambio',
  },
};
