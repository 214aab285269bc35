import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Tu Quiniela, desde el primer signo hasta el último gol.',
  ageQuestion: '¿Eres mayor de 18 años?',
  ageExplanation: 'La Quiniela es solo para adultos. Los resultados y el historial son para todos.',
  yes: 'Sí, soy mayor de 18',
  no: 'No',
  skip: 'Saltar',
  next: 'Siguiente',
  start: 'Empezar',
  progress: '{{number}} de {{total}}',
  cards: {
    signs: {
      title: 'Un signo por partido',
      body: '1 si gana el local, X si empatan y 2 si gana el visitante. Cada jornada tiene 14.',
    },
    multiples: {
      title: '¿Dudas? Cúbrelo',
      body: 'Marca dos signos para un doble o los tres para un triple. Cada uno multiplica las apuestas y el coste.',
    },
    pleno: {
      title: 'El Pleno al 15',
      body: 'El partido 15 va de los goles de cada equipo: 0, 1, 2 o M si son tres o más. Solo cuenta con 14 aciertos.',
    },
    live: {
      title: 'Síguelo en directo',
      body: 'Los marcadores se actualizan solos. Al acabar un partido, su fila se pone verde si es acierto y roja si es fallo.',
    },
    buying: {
      title: 'Compra en la web del operador',
      body: 'Quince es gratis y no acepta apuestas ni dinero. Lleva tu boleto a la web del operador: solo su resguardo es una apuesta.',
    },
  },
  buyingSteps: {
    save: 'Guarda tu boleto',
    validate: 'Valida con el operador',
    mark: 'Márcalo como comprado',
  },
};
