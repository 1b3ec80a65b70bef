import { capitalize } from "@jackdaw/keyboard/src/engine/language/spelling";
import { createDice, type Dice } from "./dice";
import { ALPHANUMERIC, DIGITS, draw, LOWER, UPPER } from "./passwords";

const list = (items: string) => items.trim().split(/\s+/);

const ALPHABETS: Record<string, string> = {
  d: DIGITS,
  h: `${DIGITS}abcdef`,
  H: `${DIGITS}ABCDEF`,
  a: LOWER,
  A: UPPER,
  x: LOWER + DIGITS,
  X: UPPER + DIGITS,
  m: ALPHANUMERIC,
};

const WORDS = list(`
  home office guest fibre link box net order ticket invoice report draft final photo scan release build
  server worker queue harbour alder lemon garden studio market north summer travel kitchen mobile
`);
const ROUTERS = list(`
  HUAWEI ZTE TP-Link NETGEAR Vodafone MOVISTAR Livebox ChinaNet CMCC MIWIFI DIGI Linksys ASUS Tenda
  Xiaomi Telstra BT SKY FASTWEB TIM Orange dlink ARRIS Verizon WLAN Keenetic
`);

/** `{X4}` is four characters of an alphabet above, `{w}`, `{W}` and `{U}` a word, and `{r}` a router's maker. */
const TEMPLATES = {
  "network names": list(`
    {r}-{m4} {r}_{m6} {r}-2.4G-{m4} {r}-5G-{m4} {r}_2.4G_{m6} {r}_5G_{m6} {r}_2G_{m4} {r}-{m4}-5G
    {r}_{H4} {r}_{H6}_5G {r}-{H4}-2.4GHz {r}-{X6} {r}{H6} {r}{d2}-5G {r}_{h6} {U}{U}-{m4} {U}{U}{m4}
    {W}{W}WiFi{h2}-5G {W}{W}_Guest DIRECT-{m2}-{W}{W} {r}-B{d3}-{H4} {r}_{H4}_EXT {W}{W}-{m5}
    {W}-{m5}-5G {W}{W}_{m4}_5G {U}{U}{m5} {r}-{U}-{m4} {A3}-{m4} {r}_2.4GHz_{m4}
  `),
  ids: list(`
    {h8}-{h4}-{h4}-{h4}-{h12} {{H8}-{H4}-{H4}-{H4}-{H12}} {h2}:{h2}:{h2}:{h2}:{h2}:{h2}
    {H2}-{H2}-{H2}-{H2}-{H2}-{H2} {h4}:{h3}:{h4}::{h4}:{h3}:{h4} {X5}-{X5}-{X5}-{X5}-{X5} {X4}-{X4}-{X4}
    {X4}-{X6}-{X4} {A3}-{d4}-{d6} {U}-{X8} {W}#{X8} #{A2}{d8}-{d2} {d3}-{d7}-{d7} {A3}/{d4}/{X6}
    {w}-{w}-{h10}-{x5} i-{h17} {w}_{m14} {w}_{m24} {w}_{X26} GHSA-{x4}-{x4}-{x4} {A2}-{A1}{d3}{A1}/{A2}
    {w}:{w}:{d12}:{w}/{w} {U}{d2}-{X4} 10.{d4}/{a4}.{d4}.{d5} v{d1}.{d2}.{d1}-rc.{d1}+{h7}
    {A3}#{d4}-{X6} {A2}#{d6}-{A2}{d2} {A3}:{X10} {X8}+{X2} {A3}{d4}{A2}-{A1}{d2}{A1} pi_{m24}
  `),
  numbers: list(`
    20{d2}-{d2}-{d2}T{d2}:{d2}:{d2}Z 20{d2}-{d2}-{d2}T{d2}:{d2}:{d2}.{d3}+{d2}:00 +{d1}({d3}){d3}-{d4}
    +{d12} +{d2}-{d3}-{d7} {d3}.{d3}.{d1}.{d2}:{d4} {d2}.{d6},-{d3}.{d6} \${d1},{d3},{d3}.{d2} *{d3}*{d9}#
    {d2}/{d2}/{d4}-{d2}/{d2}/{d4} ({d3}+{d2})*{d2}/{d3} +{d11},,{d9}# {d3}*{d2}+{d3}={d5} {d4}x{d4}@{d2}Hz
    {d2}%*{d3}+{d2}% \${d2}.{d2}+\${d1}.{d2} {d3}%-{d2}%={d2}%
  `),
  "links and addresses": list(`
    {w}.gle/{m17} {w}.link/{m11} {w}.app.{a3}.gl/{m17} {w}.com/{w}/{m22}?si={h16} {w}-{x6}.{w}.app
    {w}.{w}{d2}@{w}.com {W}_{W}@{w}.co.uk {x10}@{w}.{w}.com @{w}_{w}{d2} #{W}{W}{d4} {w}@{w}.com:{w}/{w}.git
    {x14}.{w}.net /{w}/v{d1}/{w}?id={X8}&{w}={d2}
  `),
  "files and formulas": list(String.raw`
    IMG_{d8}_{d6}.jpg {W}_{W}_v{d1}({d1}).pdf {w}-{m8}.js {W}.{W}.S{d2}E{d2}.1080p.x264-{A3}.mkv
    ~/{W}/{w}/{m6} C:\Users\{W}\{m6} /tmp/{w}.{m10} =SUM({A1}{d1}:{A1}{d2})*{d2}%
    =IF({A1}{d1}>{d2},{A1}{d1}*{d1},"") ={W}{d1}!$A$1*{A1}{d2} {d1}x^2+{d2}{a1}-{d1}={d1}
    {a1}=({a1}+{a1})/{d1}*{a1}^2 f(x)={d1}x^{d1}-{d1}x+{d1} ({a1}+{d1})({a1}-{d1})/{d1}{a1} {d1}H{d1}+O{d1}->{d1}H{d1}O
    %{A1}-%{a1}-%{a1}T%{A1}:%{A1} =$B$2*({d1}+{A1}{d1})^{A1}{d1} M{d1}x{d1}.{d2}x{d2}mm
  `),
};

const fill = (dice: Dice, template: string) =>
  template.replace(/\{(\w)(\d*)\}/g, (_, slot: string, length: string) => {
    const word = dice.pick(WORDS);
    return (
      {
        w: word,
        W: capitalize(word),
        U: word.toUpperCase(),
        r: dice.pick(ROUTERS),
      }[slot] ?? draw(dice, ALPHABETS[slot] ?? "", Number(length))
    );
  });

/** Ordinary copies of one token, of the kinds that look most like passwords. */
export const sampleTokens = (count: number, seed = 1) => {
  const dice = createDice(seed);
  return Object.entries(TEMPLATES).map(([kind, templates]) => ({
    kind,
    tokens: Array.from({ length: count }, () =>
      fill(dice, dice.pick(templates)),
    ),
  }));
};
