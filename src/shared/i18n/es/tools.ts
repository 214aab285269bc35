import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  amountError: 'Escribe un importe en euros, por ejemplo 12,50.',
  equalThirds_one:
    '1 partido no tiene porcentajes: sus tres signos cuentan como igual de probables.',
  equalThirds_other:
    '{{count}} partidos no tienen porcentajes: sus tres signos cuentan como igual de probables.',
  bets: {
    official: 'Reducción oficial {{number}}',
    guarantee: 'Reducida al {{hits}}',
    imported: 'Importado',
  },
  chance: {
    title: 'Probabilidad de premio',
    percentage: '{{value}}\u00A0%',
    oneIn: '1 entre {{value}}',
    anyPrize: 'de llegar a 10 aciertos o más',
    orMore: '{{category}} o más',
    estimate: 'Estimación',
    estimateNote: 'Estas columnas varían en demasiados partidos para dar una cifra exacta.',
    plenoNote: 'Los 16 resultados del Pleno al 15 cuentan como igual de probables.',
    method:
      'Calculada con los porcentajes de la jornada y los resultados hasta ahora. Es un juego de azar, y las categorías más bajas a veces se quedan sin premio.',
  },
  smartFill: {
    title: 'Relleno inteligente',
    intro:
      'Respeta tus signos y rellena el resto para que los 14 aciertos sean lo más probables con tu presupuesto.',
    budget: 'Presupuesto en euros',
    belowCost: 'El mínimo con tus signos es {{cost}}.',
    overLimit: 'Tus signos superan las {{limit, number}} apuestas sin reducir. Quita antes alguno.',
    nothingToFill: 'Los 14 partidos ya tienen signo. Vacía los que quieras rellenar.',
    preview: 'Signos sugeridos: {{picks}}',
    apply: 'Rellenar boleto',
  },
  reduce: {
    title: 'Reducir',
    intro:
      'Juega solo algunas columnas de tu múltiple y paga menos. La garantía solo se cumple si los 14 resultados están entre tus signos.',
    needsMultiple: 'Marca antes algunos dobles o triples. Después podrás reducir lo que cuestan.',
    full: 'Al directo',
    guarantee: 'Garantiza {{hits}} aciertos',
    officialNote: 'Garantiza {{hits}} aciertos. El operador la vende en un solo boleto.',
    officialNoPrizeNote:
      'Solo garantiza {{hits}} aciertos, que no tienen premio. El operador la vende en un solo boleto.',
    guaranteeNote: 'Se sella columna a columna.',
    fullNote: '14 aciertos si todos los resultados están entre tus signos.',
    saving: 'Ahorras {{amount}}',
    overLimit: 'Supera el límite de {{limit, number}} apuestas',
  },
  import: {
    title: 'Importar apuestas',
    field: 'Apuestas o un boleto compartido',
    hint: 'Una apuesta por línea: 14 signos y los dos goles del Pleno. También puedes pegar un mensaje entero compartido desde Quince.',
    paste: 'Pegar',
    clear: 'Borrar',
    emptyClipboard: 'No hay texto que pegar',
    preview: 'Vista previa',
    picks: 'Signos: {{picks}}',
    plenoQuestion: 'Estas líneas no llevan Pleno al 15. Elige los goles de cada equipo.',
    saveCount_one: 'Guardar boleto',
    saveCount_other: 'Guardar {{count}} boletos',
    saved_one: 'Boleto importado',
    saved_other: '{{count}} boletos importados',
    savedChip: 'Guardado',
    saveFailure: 'No se pudo guardar en este teléfono. Libera espacio y vuelve a intentarlo.',
    errors: {
      invalid_line:
        'La línea {{lineNumber}} («{{excerpt}}») no es una apuesta válida. Necesita 14 signos (1, X o 2) y puede acabar con dos goles (0, 1, 2 o M). No se importa nada hasta que la corrijas.',
      bet_limit_exceeded:
        'Con la línea {{lineNumber}} un boleto supera el límite de {{limit, number}} apuestas. Importa menos cada vez.',
      missing_columns:
        'Al boleto de la línea {{lineNumber}} le faltan apuestas. Vuelve a copiar el mensaje entero.',
      empty: 'Este texto no contiene apuestas.',
    },
    refusals: {
      closed: 'La jornada {{number}} ya ha cerrado, así que este boleto no se puede importar.',
      not_on_sale:
        'La jornada {{number}} no está a la venta, así que este boleto no se puede importar.',
    },
    leave: {
      title: '¿Salir sin importar?',
      message: 'Estas apuestas no se han guardado.',
      discard: 'Descartar',
      stay: 'Seguir editando',
    },
  },
  season: {
    title: 'Balance de la temporada',
    balance: 'Balance',
    spent: 'Gastado',
    won: 'Ganado',
    bought_one: '1 boleto comprado',
    bought_other: '{{count, number}} boletos comprados',
    noneBought: 'Marca un boleto como comprado para que cuente aquí.',
    beforeTax: 'Premios antes de impuestos.',
    unsettled_one: '1 boleto sigue pendiente de premios.',
    unsettled_other: '{{count, number}} boletos siguen pendientes de premios.',
    bestResult: 'Mejor resultado',
    hits_one: '{{count}} acierto',
    hits_other: '{{count}} aciertos',
    chart: 'Aciertos por jornada',
    chartEmpty: 'Tus mejores aciertos aparecerán aquí cuando termine una jornada.',
    boughtLegend: 'Comprado',
    notBoughtLegend: 'Sin comprar',
    prizeLegend: 'Premios desde 10',
    incomplete: 'Algunos boletos no se pudieron cargar y no se cuentan',
    emptyTitle: 'Aún no hay balance',
    emptyMessage: 'Guarda un boleto y aquí se sumarán tu gasto, tus premios y tus aciertos.',
  },
  limit: {
    section: 'Mantén el control',
    title: 'Límite mensual',
    off: 'No',
    thisMonth: '{{amount}} este mes',
    intro:
      'Quince te avisa antes de ir al operador con boletos que te hagan superar este importe. Cuenta los boletos que marcas como comprados.',
    field: 'Límite en euros',
    save: 'Guardar límite',
    remove: 'Quitar límite',
  },
};
