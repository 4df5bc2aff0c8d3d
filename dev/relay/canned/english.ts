import { chartRows, DISCRIMINANT, markdownTable, planetRows, QUADRATIC } from "./subjectMatter";

const planets = markdownTable([
  ["World", "Width in km", "Million km from the Sun", "Hours in a day", "Days in a year", "Moons"],
  ...planetRows("Mercury Venus Earth Mars Ceres Jupiter Saturn Uranus Neptune Pluto".split(" ")),
]);

export const ENGLISH = {
  notice: "This is a canned answer.",
  pageRead: "The development reader read this page.",
  noText: "It found no text.",
  fromMaterial: "Your material says this.",
  cardQuestion: "This is a canned card. How does the next sentence end?",

  lectureNotice: "This is a canned transcript.",
  lecture: [
    "Today we look at how plants turn light into food.",
    "Photosynthesis takes place in the chloroplasts of a leaf.",
    "Chlorophyll absorbs red and blue light, and reflects green.",
    "The light reactions split water and release oxygen.",
    "They store the energy of the light in two carriers, ATP and NADPH.",
    "The Calvin cycle spends that energy to build sugar from carbon dioxide.",
    "Its first step depends on an enzyme called rubisco.",
    "Carbon dioxide enters the leaf through small pores called stomata.",
    "On a hot, dry day the stomata close to save water.",
    "Whichever factor is scarcest sets the rate of the whole process.",
    "For homework, read chapter 8 and answer questions 1 to 6.",
    "Your lab report is due on Friday at noon.",
  ],

  aboutPage:
    "A real model would look at the picture and answer your question from it. The development relay can read a page's words, but it cannot reason about them.",

  general: `**Photosynthesis** is how plants make their own food. They take in light, water and carbon dioxide, and give out sugar and oxygen.

It happens in the *chloroplasts*, which are tiny green parts of a leaf's cells. There are three steps:

1. **Catching light.** Chlorophyll absorbs energy from the sun.
2. **Splitting water.** That energy breaks water apart, and oxygen escapes.
3. **Building sugar.** The plant turns carbon dioxide from the air into glucose.

Nearly every food chain starts with this process. Would you like to go through one of the steps more slowly?`,

  formula: `The quadratic formula solves any equation of the second degree.

${QUADRATIC}

The part under the root, ${DISCRIMINANT}, is called the discriminant. When it is positive, there are two real solutions.`,

  table: `<caption>Ten worlds of the solar system</caption>
${planets}

Jupiter is the widest, and Pluto has the longest year.`,

  chart: `A line graph of the height of two seedlings over six weeks.

Both start at 2 centimetres. The seedling in the sun grows steadily to 20 centimetres. The one in the shade levels off at 7.

${markdownTable([["Week", "Sun", "Shade"], ...chartRows])}`,

  bullets: [
    "Plants make sugar from light, water and carbon dioxide.",
    "The light reactions release oxygen, and the Calvin cycle builds sugar.",
    "The scarcest factor sets the rate.",
    "Read chapter 8, answer questions 1 to 6, and hand in the lab report by Friday at noon.",
  ],

  medium: `The lecture explains how plants turn light into food. Photosynthesis takes place in the chloroplasts, where chlorophyll absorbs red and blue light.

There are two stages. The light reactions split water, release oxygen and store energy in ATP and NADPH. The Calvin cycle then spends that energy to build sugar from carbon dioxide, with the help of the enzyme rubisco.

The rate depends on whichever factor is scarcest. On a hot, dry day the stomata close, so less carbon dioxide gets in and the plant makes less sugar.

For homework, read chapter 8 and answer questions 1 to 6. The lab report is due on Friday at noon.`,

  detailed: `## Where photosynthesis happens

Plants make their own food from light, water and carbon dioxide. The work is done in the chloroplasts, most of which lie in the middle layers of a leaf. Their pigment, chlorophyll, absorbs red and blue light. It reflects green, which gives leaves their colour.

## The light reactions

The first stage needs light. Its energy splits water, and the oxygen that is left over passes into the air. The energy is kept in two carriers:

- **ATP** supplies the energy for the next stage.
- **NADPH** supplies the electrons.

## The Calvin cycle

The second stage spends both carriers to build sugar. The enzyme rubisco takes carbon dioxide and joins it to a larger molecule. Each turn of the cycle adds one carbon atom, so one molecule of glucose takes six turns.

## What limits the rate

Light, carbon dioxide and warmth can each hold the process back, and the scarcest one sets the rate. Carbon dioxide enters through pores called stomata, and water escapes the same way. On a hot, dry day the stomata close. That saves water, but the plant makes less sugar.

## Homework and deadlines

- Read chapter 8, and answer questions 1 to 6.
- The lab report is due on Friday at noon.`,
};
