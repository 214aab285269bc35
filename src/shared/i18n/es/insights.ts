import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  title: 'Partido {{position}}',
  versus: 'vs',
  percentage: '{{value}}%',
  points_one: '{{count}} pto.',
  points_other: '{{count}} ptos.',
  ordinals: {
    first: '{{position}}.º',
    second: '{{position}}.º',
    third: '{{position}}.º',
    other: '{{position}}.º',
  },
  divisions: { SP1: 'Primera División', SP2: 'Segunda División' },
  sources: {
    odds: 'las cuotas',
    model: 'resultados anteriores',
    staff: 'la redacción de Quince',
    list: '{{others}} y {{last}}',
    caption: 'Porcentajes según {{sources}} · {{time}}',
  },
  likelihood: {
    title: 'Probabilidad',
    draw: 'Empate',
    label: 'Victoria local {{home}}%, empate {{draw}}%, victoria visitante {{away}}%',
    missing: 'Aún no hay porcentajes para este partido.',
  },
  pleno: {
    title: 'Goles probables',
    label: '{{team}}, {{goals}}: {{value}}%',
    goals: { '0': 'ningún gol', '1': 'un gol', '2': 'dos goles', M: 'tres goles o más' },
    note: 'M son tres goles o más. Estimado a partir de los porcentajes de abajo.',
  },
  form: {
    title: 'Racha',
    order: 'El último, a la derecha',
    label: '{{team}}, del más antiguo al más reciente: {{outcomes}}',
    letters: { W: 'G', D: 'E', L: 'P' },
    outcomes: { W: 'ganado', D: 'empatado', L: 'perdido' },
    missing: 'No constan resultados de liga recientes de {{team}}.',
    missingForBoth: 'No constan resultados de liga recientes.',
  },
  headToHead: {
    title: 'Cara a cara',
    missing: 'No constan enfrentamientos anteriores en liga.',
  },
  disclaimer: 'Los porcentajes son estimaciones: puede darse cualquier resultado.',
  empty: {
    title: 'Sin datos de este partido',
    message:
      'Quince ofrece rachas y porcentajes de los partidos entre equipos de Primera y Segunda División masculinas.',
  },
  loadFailure: 'No se han podido cargar los datos',
};
