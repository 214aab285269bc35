import type { handoff as english } from '../en/handoff';

export const handoff: typeof english = {
  title: 'Validar con el operador',
  total: 'A pagar en la web del operador',
  closes: 'Cierra el {{time}}',
  alreadyBought: 'Comprado, no incluido',
  purchase: {
    title: 'La compra se hace en la web del operador',
    message: 'Quince no acepta apuestas ni dinero. Solo el resguardo del operador es una apuesta.',
  },
  loneBet: {
    title: 'El operador vende un mínimo de 2 apuestas por boleto',
    message:
      'Una apuesta sencilla necesita otra con el mismo Pleno al 15. Quince no la añade por ti.',
  },
  overLimit: {
    title: '{{excess}} por encima de tu límite mensual',
    message: 'Con estos boletos gastarías {{total}} este mes. Tu límite es de {{limit}}.',
  },
  whatToMark: 'Qué marcar',
  ticket: {
    title: 'Jugada {{number}}',
    simple: 'Sencilla',
    multiple: 'Múltiple',
    official: 'Reducción oficial {{number}}',
    officialNote:
      'Elige la reducción {{number}} en el boleto del operador antes de marcar estos signos, o pagarás el múltiple entero.',
    columns: 'Cada columna es una apuesta.',
    lone: 'Falta otra apuesta',
    row: 'Partido {{position}}, {{homeTeam}} contra {{awayTeam}}: {{signs}}',
    openPrefilled: 'Abrir con estos signos',
  },
  copy: 'Copiar',
  copied: 'Signos copiados',
  copyFailure: 'No se pudieron copiar los signos',
  open: 'Ir al operador',
  markBought: 'Marcar como comprado',
  marked_one: 'Marcado como comprado',
  marked_other: '{{count}} boletos marcados como comprados',
  unmarked_one: 'Ya no está marcado como comprado',
  unmarked_other: '{{count}} boletos ya no están marcados como comprados',
  markFailure: 'No se pudo guardar el cambio en este teléfono. Vuelve a intentarlo.',
  bought: {
    title: 'Todo marcado como comprado',
    message: 'Guarda el resguardo del operador: es la única prueba de tu apuesta.',
    done: 'Hecho',
  },
  closed: {
    title: 'La venta ha cerrado',
    message: 'Ya no se puede jugar esta jornada. Si compraste a tiempo, aún puedes marcarlo.',
  },
  missing: {
    title: 'Estos boletos ya no están',
    message: 'Se han eliminado, quizá desde otro teléfono.',
  },
  share: {
    game: 'La Quiniela',
    officialNote: 'Marca estos signos como reducción oficial {{number}}.',
    columnsNote:
      'Solo se juegan las columnas del final, no todas las combinaciones de estos signos.',
    pasteHint: 'Para tener este boleto, pega este mensaje en Importar apuestas de Quince.',
    failure: 'No se pudo abrir el menú de compartir',
  },
};
