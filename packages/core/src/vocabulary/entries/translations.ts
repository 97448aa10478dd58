import type { Group } from '../types';

/** Other names for the reference's actives, in French, German, Spanish, Italian and shoppers' English. */
// prettier-ignore
export const TRANSLATED_ACTIVES: readonly Group[] = [
  ['vitamin', 2, 10, `niacinamide = vitamin b3 = vit b3 = vitamine b3 = vitamina b3 = niacinamida = niacinamid
    = nicotinamida`],
  ['vitamin', 0.1, 5, `panthenol = vitamin b5 = pantenol = pantenolo = provitamine b5 = provitamina b5`],
  ['vitamin', 0.03, 1, `retinol = retinolo`],
  ['vitamin', 0.01, 0.55, `retinyl palmitate = palmitate de rétinyle = palmitato de retinilo = retinile palmitato`],
  ['vitamin', 0.01, 20, `ascorbic acid = acide ascorbique = ascorbinsäure = ácido ascórbico`],
  ['humectant', 0.01, 2, `hyaluronic acid = acide hyaluronique = hyaluronsäure = ácido hialurónico = acido ialuronico;
    sodium hyaluronate = hyaluronate de sodium = natriumhyaluronat = hialuronato de sodio = ialuronato di sodio
    = na hyaluronate = hyaluronic acid na = hyaluronate sodium`],
  ['lipid', 0.001, 1, `ceramide np = ceramide = ceramides = ceramida = ceramidas`],
  ['humectant', 0.1, 10, `urea = urée = harnstoff`],
  ['skin conditioner', 0.1, 10, `glycolic acid = acide glycolique = glykolsäure = glycolsäure = ácido glicólico;
    lactic acid = acide lactique = milchsäure = ácido láctico = acido lattico;
    mandelic acid = acide mandélique = mandelsäure = ácido mandélico`],
  ['skin conditioner', 0.5, 2, `salicylic acid = acide salicylique = salicylsäure = salizylsäure = ácido salicílico;
    kojic acid = acide kojique = kojisäure = ácido kójico = acido cogico`],
  ['skin conditioner', 5, 20, `azelaic acid = acide azélaïque = azelainsäure = ácido azelaico`],
  ['skin conditioner', 1, 5, `tranexamic acid = acide tranexamique = tranexamsäure = ácido tranexámico`],
  ['skin conditioner', 2.5, 10, `benzoyl peroxide = peroxyde de benzoyle = benzoylperoxid = peróxido de benzoilo
    = perossido di benzoile; sulfur = soufre = schwefel = azufre = zolfo`],
  ['skin conditioner', 0.1, 5, `caffeine = caféine = koffein = coffein = cafeína = caffeina`],
  ['skin conditioner', 0.04, 0.1, `adenosine = adenosin = adenosina`],
  ['skin conditioner', 0.1, 0.3, `adapalene = adapaleno = adapalen`],
  ['skin conditioner', 0.01, 0.1, `tretinoin = trétinoïne = tretinoína`],
];
