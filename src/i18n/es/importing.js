export default {
  import: {
    title: 'Importar',
    title_inventory: 'Inventario desde archivo',
    pickTitle_inventory: 'El stock de la caja o el conteo de otro teléfono',
    pickTitle: 'Importar desde Excel o CSV',
    pickText:
      'Elige un archivo .xlsx, .xls o .csv con un artículo por fila. Revisarás las columnas antes de guardar nada.',
    pickText_inventory:
      'Elige un archivo .xlsx, .xls o .csv con la cantidad de cada artículo. Se convierte en un inventario cerrado. Los artículos nuevos se agregan al catálogo y los demás quedan como están.',
    pick: 'Elegir un archivo',
    oneSheet: 'Solo se lee la hoja «{{sheet}}», no: {{others}}.',
    mappingText: '¿En qué columna está cada dato?',
    noColumn: 'No está en el archivo',
    noCodes:
      'No elegiste columna de código de barras ni de SKU: al escanear no se encontrará ningún artículo que agregue este archivo.',
    inventoryName: 'Nombre del inventario',
    ruleTitle: 'Artículos que ya están en el catálogo',
    update: 'Actualizarlos',
    skip: 'Omitirlos',
    preview: 'Primeras filas',
    row: 'Fila',
    inColumn: 'columna «{{column}}»',
    leftOut: 'Error: mira abajo',
    keptWithout: 'La fila se importa sin esta celda.',
    anotherFile: 'Otro archivo',
    run: 'Importar',
    running: 'Importando…',
    stopTitle: '¿Detener la importación?',
    stopText: 'No se guardará nada de este archivo.',
    stop: 'Detener',
    goOn: 'Continuar',
    finished: 'Importación terminada',
    created: 'Creados',
    created_inventory: 'Artículos nuevos',
    updated_inventory: 'Recibieron su nombre',
    lines: 'Líneas',
    unchanged: 'Sin cambios',
    updated: 'Actualizados',
    skipped: 'Omitidos',
    errors: 'Filas con errores',
    negative: 'Negativos, tomados como 0',
    noLines: 'Ninguna fila dio una cantidad, así que no se creó el inventario.',
    repeated_one:
      '{{number}} fila era el mismo artículo que otra y se unió a ella.',
    repeated_other:
      '{{number}} filas eran los mismos artículos que otras y se unieron a ellas.',
    priceless_one:
      '{{number}} precio no tenía cifras y se leyó como celda vacía.',
    priceless_other:
      '{{number}} precios no tenían cifras y se leyeron como celdas vacías.',
    cut_one: 'Se recortó {{number}} nota o nombre demasiado largo.',
    cut_other: 'Se recortaron {{number}} notas o nombres demasiado largos.',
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
    fileKind:
      'No es un archivo .xlsx, .xls ni .csv. Guárdalo en uno de esos formatos.',
    strayQuote:
      'La fila {{row}} tiene unas comillas (") que abren una celda y no la cierran. Quítalas y vuelve a elegir el archivo.',
    nameColumnMissing: 'Elige la columna que tiene el nombre del artículo.',
    quantityColumnMissing: 'Elige la columna que tiene la cantidad.',
    itemColumnMissing:
      'Elige una columna para el nombre, el código de barras o el SKU.',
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
      'El código {{value}} está en notación científica y pudo perder cifras. Exporta el archivo otra vez y elígelo sin guardarlo en Excel, o da formato de texto a la columna y escribe el código de nuevo.',
    priceAmbiguous:
      'El precio «{{value}}» puede tener miles o decimales, porque la fila {{otherRow}} tiene «{{other}}». Escribe todos los precios de la misma forma.',
    nameShared:
      '{{items}} artículos se llaman «{{value}}» y nada en esta fila indica cuál es.',
    repeatDiffers:
      'La fila {{otherRow}} tiene el mismo nombre y código de barras con otro precio, y se usó esa.',
    codeWithoutItem:
      'El código «{{value}}» es de un artículo que no está en la hoja de artículos.',
    unknownCodeNeedsName:
      'Ningún artículo tiene este código, y uno nuevo necesita un nombre.',
    packSizeUnknown:
      'Es el código de un paquete cuyo tamaño no se conoce. Indícalo en los códigos del artículo.',
    stockNotNumber: 'La cantidad «{{value}}» no es un número.',
    stockAmbiguous:
      'La cantidad «{{value}}» puede tener miles o decimales. Escríbela sin separador de miles o con un cuarto decimal.',
    stockNegative: 'La cantidad {{value}} es negativa y se toma como 0.',
    codeShared:
      '{{items}} artículos tienen el código {{value}} y nada en esta fila indica cuál es.',
  },
};
