import type { ENGLISH } from "./english";
import { chartRows, DISCRIMINANT, markdownTable, planetRows, QUADRATIC } from "./subjectMatter";

const planets = markdownTable([
  ["Astro", "Diámetro en km", "Millones de km al Sol", "Horas del día", "Días del año", "Lunas"],
  ...planetRows("Mercurio Venus Tierra Marte Ceres Júpiter Saturno Urano Neptuno Plutón".split(" ")),
]);

/** Model-translated. */
export const SPANISH: typeof ENGLISH = {
  notice: "Esta es una respuesta de ejemplo.",
  pageRead: "El lector de desarrollo leyó esta página.",
  noText: "No encontró ningún texto.",
  fromMaterial: "Tu material dice lo siguiente.",
  cardQuestion: "Esta es una tarjeta de ejemplo. ¿Cómo termina la siguiente frase?",

  lectureNotice: "Esta es una transcripción de ejemplo.",
  lecture: [
    "Hoy veremos cómo las plantas convierten la luz en alimento.",
    "La fotosíntesis ocurre en los cloroplastos de la hoja.",
    "La clorofila absorbe la luz roja y la azul, y refleja la verde.",
    "La fase luminosa rompe el agua y libera oxígeno.",
    "La energía de la luz se guarda en dos moléculas, el ATP y el NADPH.",
    "El ciclo de Calvin gasta esa energía para fabricar azúcar con dióxido de carbono.",
    "Su primer paso depende de una enzima llamada rubisco.",
    "El dióxido de carbono entra en la hoja por unos poros llamados estomas.",
    "En un día seco y caluroso, los estomas se cierran para ahorrar agua.",
    "El factor más escaso marca el ritmo de todo el proceso.",
    "De tarea, lean el capítulo 8 y respondan las preguntas 1 a 6.",
    "El informe de laboratorio se entrega el viernes a mediodía.",
  ],

  aboutPage:
    "Un modelo real miraría la imagen y respondería a tu pregunta a partir de ella. El servidor de desarrollo lee las palabras de una página, pero no razona sobre ellas.",

  general: `La **fotosíntesis** es la forma en que las plantas fabrican su alimento. Toman luz, agua y dióxido de carbono, y producen azúcar y oxígeno.

Ocurre en los *cloroplastos*, unas partes verdes y diminutas de las células de la hoja. Tiene tres pasos:

1. **Captar la luz.** La clorofila absorbe la energía del sol.
2. **Romper el agua.** Esa energía divide el agua, y el oxígeno se escapa.
3. **Fabricar azúcar.** La planta convierte el dióxido de carbono del aire en glucosa.

Casi todas las cadenas alimentarias empiezan así. ¿Quieres repasar algún paso con más calma?`,

  formula: `La fórmula cuadrática resuelve cualquier ecuación de segundo grado.

${QUADRATIC}

Lo que hay bajo la raíz, ${DISCRIMINANT}, se llama discriminante. Cuando es positivo, hay dos soluciones reales.`,

  table: `<caption>Diez astros del sistema solar</caption>
${planets}

Júpiter es el más grande, y Plutón tiene el año más largo.`,

  chart: `Un gráfico de líneas con la altura de dos plantas durante seis semanas.

Las dos empiezan con 2 centímetros. La que está al sol crece sin parar hasta los 20 centímetros. La que está a la sombra se queda en 7.

${markdownTable([["Semana", "Sol", "Sombra"], ...chartRows])}`,

  bullets: [
    "Las plantas fabrican azúcar con luz, agua y dióxido de carbono.",
    "La fase luminosa libera oxígeno, y el ciclo de Calvin fabrica azúcar.",
    "El factor más escaso marca el ritmo.",
    "Lee el capítulo 8, responde las preguntas 1 a 6 y entrega el informe el viernes a mediodía.",
  ],

  medium: `La clase explica cómo las plantas convierten la luz en alimento. La fotosíntesis ocurre en los cloroplastos, donde la clorofila absorbe la luz roja y la azul.

Hay dos etapas. La fase luminosa rompe el agua, libera oxígeno y guarda energía en el ATP y el NADPH. Después, el ciclo de Calvin gasta esa energía para fabricar azúcar con dióxido de carbono, con ayuda de la enzima rubisco.

El ritmo depende del factor más escaso. En un día seco y caluroso los estomas se cierran, entra menos dióxido de carbono y la planta fabrica menos azúcar.

De tarea, lee el capítulo 8 y responde las preguntas 1 a 6. El informe de laboratorio se entrega el viernes a mediodía.`,

  detailed: `## Dónde ocurre la fotosíntesis

Las plantas fabrican su alimento con luz, agua y dióxido de carbono. El trabajo se hace en los cloroplastos, que abundan en las capas centrales de la hoja. Su pigmento, la clorofila, absorbe la luz roja y la azul. Refleja la verde, y de ahí viene el color de las hojas.

## La fase luminosa

La primera etapa necesita luz. Su energía rompe el agua, y el oxígeno que sobra pasa al aire. La energía se guarda en dos moléculas:

- El **ATP** aporta la energía de la etapa siguiente.
- El **NADPH** aporta los electrones.

## El ciclo de Calvin

La segunda etapa gasta las dos moléculas para fabricar azúcar. La enzima rubisco toma el dióxido de carbono y lo une a una molécula mayor. Cada vuelta del ciclo añade un átomo de carbono, así que una molécula de glucosa necesita seis vueltas.

## Qué limita el ritmo

La luz, el dióxido de carbono y el calor pueden frenar el proceso, y el más escaso marca el ritmo. El dióxido de carbono entra por unos poros llamados estomas, y el agua se escapa por ellos. En un día seco y caluroso, los estomas se cierran. Así la planta ahorra agua, pero fabrica menos azúcar.

## Tareas y fechas

- Lee el capítulo 8 y responde las preguntas 1 a 6.
- El informe de laboratorio se entrega el viernes a mediodía.`,
};
