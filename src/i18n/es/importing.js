export default {
  import: {
    title: 'Importar',
    pickTitle: 'Importar desde Excel o CSV',
    pickText:
      'Elige un archivo .xlsx o .csv con un artículo por fila. Revisarás las columnas antes de guardar nada.',
    pick: 'Elegir un archivo',
    oneSheet: 'Solo se lee la hoja «{{sheet}}», no: {{others}}.',
    mappingText: '¿En qué columna está cada dato?',
    noColumn: 'No está en el archivo',
    column: 'Columna {{number}}',
    nameColumnRequired: 'Elige la columna de los nombres.',
    ruleTitle: 'Artículos que ya están en el catálogo',
    update: 'Actualizarlos',
    skip: 'Omitirlos',
    preview: 'Primeras filas',
    row: 'Fila',
    anotherFile: 'Otro archivo',
    run: 'Importar',
    running: 'Importando…',
    finished: 'Importación terminada',
    created: 'Creados',
    updated: 'Actualizados',
    skipped: 'Omitidos',
    errors: 'Filas con errores',
    rounded_one: 'Se redondeó {{number}} precio a los decimales de Ajustes.',
    rounded_other:
      'Se redondearon {{number}} precios a los decimales de Ajustes.',
  },
  sheet: {
    unnamedColumn: 'Columna {{letter}}',
  },
  errors: {
    fileTooLarge:
      'Este archivo pesa más de {{max}} MB. Divídelo en archivos más pequeños e importa cada uno.',
    fileUnpacksTooLarge:
      'Este libro ocupa más de {{max}} MB al descomprimirlo. Copia los artículos a uno nuevo o guárdalos como CSV.',
    tooManyRows:
      'Este archivo tiene más de {{max, number}} filas. Divídelo en archivos más pequeños e importa cada uno.',
    fileEmpty: 'Este archivo está vacío: no tiene filas para importar.',
    fileProtected:
      'Este libro está protegido con contraseña. Guarda una copia sin ella y elígela.',
    fileDamaged:
      'Este archivo está dañado o incompleto. Guárdalo o descárgalo de nuevo.',
    fileOldExcel:
      'Es un archivo de Excel antiguo (.xls) u otro archivo de Office. Guárdalo como .xlsx o .csv.',
    fileKind:
      'No es un archivo .xlsx ni .csv. Guárdalo en uno de esos formatos.',
    strayQuote:
      'La fila {{row}} tiene unas comillas (") que abren una celda y no la cierran. Quítalas y vuelve a elegir el archivo.',
    nameColumnMissing: 'Elige la columna que tiene el nombre del artículo.',
    importCancelled: 'Se canceló la importación. No se cambió nada.',
    rowsSwallowed:
      'Unas comillas (") unen {{lines}} líneas en esta fila y no se importó ninguna. Quítalas.',
    extraCell:
      '«{{value}}» queda después de la última columna. Pon entre comillas los textos que contengan el separador.',
    splitCell:
      'Esta fila tiene más celdas que las demás: una coma pudo partir una en dos. Pon entre comillas los valores que contengan comas.',
    totalsRow: 'Esta fila parece un total, no un artículo.',
    cellError: 'Una celda tiene el error de fórmula {{value}}.',
    cellNotCalculated:
      'Una fórmula no tiene su resultado guardado. Abre el archivo en un programa de hojas de cálculo y guárdalo de nuevo.',
    cellIsDate:
      'La hoja de cálculo convirtió un precio o un código en la fecha {{value}}. Escríbelo de nuevo.',
    codeScientific:
      'El código {{value}} está en notación científica y pudo perder cifras. Da formato de texto a su columna y escríbelo de nuevo.',
    priceAmbiguous:
      'El precio «{{value}}» puede tener miles o decimales, porque la fila {{otherRow}} tiene «{{other}}». Escribe todos los precios de la misma forma.',
    codeShared:
      '{{items}} artículos tienen el código {{value}} y nada en esta fila indica cuál es.',
  },
};
