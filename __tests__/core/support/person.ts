import Decimal from 'decimal.js';

// What a person means by keys. It holds values, never formula text, and shares
// no code with the app.

const D = Decimal.clone({ precision: 60 });
const radians = x => x.times(D.acos(-1)).div(180);

/** Thrown where there is no answer, or none that 60 digits can vouch for. */
export class Undecided extends Error {}

function checked(x) {
  if (x.abs().lt('1e-45')) {
    return new D(0);
  }
  if (!x.isFinite() || x.abs().gt('1e13') || x.abs().lt('1e-13')) {
    throw new Undecided();
  }
  return x;
}

const FUNCTIONS = {
  '√': x => x.sqrt(),
  sin: x => radians(x).sin(),
  cos: x => radians(x).cos(),
  ln: x => x.ln(),
  'e^': x => (x.abs().gt(29) ? new D(NaN) : x.exp()),
};

function power(x, y) {
  const size = x.isZero() ? y.toNumber() <= 0 && 99 : y.times(x.abs().log());
  return checked(Math.abs(Number(size)) > 13 ? new D(NaN) : x.pow(y));
}

/** One bracket's operands, each with the operator before it, by the school rules. */
function total(operands) {
  const terms = [];
  for (const operand of operands) {
    if (operand.operator === '+' || operand.operator === '−') {
      terms.push([]);
    }
    if (operand.operator !== '^') {
      terms.at(-1).push([]);
    }
    terms.at(-1).at(-1).push(operand);
  }
  const tower = ([{ value, minus }, ...above]) =>
    (above.length ? power(value, tower(above)) : value).times(minus ? -1 : 1);
  return terms.reduce((sum, factors) => {
    const [[first]] = factors;
    const term = factors.reduce(
      (product, each) =>
        checked(
          product[each[0].operator === '÷' ? 'div' : 'times'](tower(each)),
        ),
      new D(1),
    );
    const isShare =
      first.percent && !first.leads && factors.flat().length === 1;
    const amount = isShare ? term.times(sum) : term;
    return checked(
      first.operator === '−' ? sum.minus(amount) : sum.plus(amount),
    );
  }, new D(0));
}

export class Person {
  memory = null;

  constructor() {
    this.clear();
  }

  clear() {
    this.brackets = [{ operands: [], apply: x => x }];
    /** The operand in hand, and whether it is a result, recalled or half typed. */
    this.hand = null;
    /** What stands before the next operand. */
    this.next = { operator: '+', leads: true };
    /** If a function key was last: how to hand it the next number instead. */
    this.reopen = null;
  }

  get awaitsOperand() {
    return !this.hand;
  }

  /** Whether ⌫ after one more digit would leave things as they are. */
  get canRetractDigit() {
    return (
      !this.reopen && (!this.hand || /^[1-9]/.test(this.hand.digits ?? ''))
    );
  }

  #put(operator) {
    const operand = { ...this.next, ...this.hand };
    this.brackets.at(-1).operands.push(operand);
    this.hand = null;
    this.next = { operator };
  }

  /** Takes back the operator that has no operand yet. */
  #retract() {
    const operand = this.hand ? null : this.brackets.at(-1).operands.pop();
    if (operand) {
      const { operator, leads, minus, ...hand } = operand;
      [this.hand, this.next] = [hand, { operator, leads, minus }];
    }
    return !!this.hand;
  }

  #startOperand() {
    if (this.reopen) {
      this.reopen();
    } else if (this.hand?.isResult) {
      this.clear();
    } else if (this.hand) {
      this.#put('×');
    }
    this.reopen = null;
  }

  #open(apply) {
    this.#startOperand();
    this.brackets.push({ operands: [], apply, next: this.next });
    this.next = { operator: '+', leads: true };
  }

  #close() {
    this.#put();
    const { operands, apply, next } = this.brackets.pop();
    this.hand = { value: checked(apply(total(operands))) };
    // A sign ahead of a bracket is a minus like any other.
    this.next = next?.flipped ? { ...next, flipped: false, minus: true } : next;
  }

  #change(apply, percent = false) {
    const { value, isResult } = this.hand;
    this.hand = { value: checked(apply(value)), isResult, percent };
    this.next = { ...this.next, flipped: false };
  }

  #take(value, facts) {
    this.hand = { value: this.next.flipped ? value.neg() : value, ...facts };
  }

  #digit(key) {
    if (this.hand?.recalled && !this.reopen) {
      [this.hand, this.next] = [null, { ...this.next, flipped: false }];
    } else if (this.reopen || this.hand?.digits === undefined) {
      this.#startOperand();
    }
    const typed = this.hand?.digits ?? '';
    const digits = key === '.' && typed.includes('.') ? typed : typed + key;
    this.#take(new D(`0${digits}`), { digits });
  }

  #sign() {
    const { hand, next } = this;
    if (next.minus && !hand?.isResult) {
      this.next = { ...next, minus: false };
    } else {
      this.next = { ...next, flipped: !next.flipped };
      this.hand = hand && { ...hand, value: hand.value.neg() };
    }
  }

  #function(apply) {
    const { hand, next, reopen } = this;
    if (!hand) {
      return this.#open(apply);
    }
    this.#change(apply);
    this.reopen = () => {
      Object.assign(this, { hand, next, reopen });
      this.#open(apply);
    };
  }

  #operator(key) {
    const startsBracket = !this.hand && this.next.leads;
    if (key === '−' && !this.hand) {
      this.next = { ...this.next, minus: !this.next.flipped };
    } else if (startsBracket) {
      throw new Undecided();
    } else {
      this.#retract();
      this.#put(key);
    }
  }

  /** The value that = shows. */
  finish() {
    if (!this.#retract()) {
      throw new Undecided();
    }
    while (this.brackets.length > 0) {
      this.#close();
    }
    const { value } = this.hand;
    this.clear();
    this.hand = { value, isResult: true };
    return value;
  }

  press(key) {
    const { reopen } = this;
    if (/^[\d.]$/.test(key)) {
      return this.#digit(key);
    }
    if (key in FUNCTIONS) {
      return this.#function(FUNCTIONS[key]);
    }
    if (key === '(') {
      return this.#open(x => x);
    }
    if (key === 'MR') {
      return this.memory && this.#recall();
    }
    if (key === '±') {
      this.#sign();
      this.reopen =
        reopen &&
        (() => {
          reopen();
          this.#sign();
        });
      return;
    }
    this.#act(key);
  }

  #recall() {
    const { hand, reopen } = this;
    if (!reopen && (hand?.recalled || hand?.digits !== undefined)) {
      const minus = hand.recalled && this.next.minus;
      [this.hand, this.next] = [null, { ...this.next, flipped: false, minus }];
    } else if (!reopen && hand && !hand.isResult) {
      throw new Undecided();
    }
    this.#startOperand();
    this.#take(this.memory, { recalled: true });
  }

  #act(key) {
    if (key === ')' && this.brackets.length === 1) {
      return;
    }
    this.reopen = null;
    if (key === 'clear') {
      this.clear();
    } else if (key === 'M+' || key === 'M−') {
      const value = this.finish().times(key === 'M+' ? 1 : -1);
      this.memory = checked(value.plus(this.memory ?? 0));
    } else if (key === '=') {
      this.finish();
    } else if ('+−×÷^'.includes(key)) {
      this.#operator(key);
    } else if (key === '1/x' ? !this.hand : !this.#retract()) {
      throw new Undecided();
    } else if (key === ')') {
      this.#close();
    } else if (key === '%') {
      this.#change(x => x.div(100), true);
    } else {
      this.#change(x => (key === '²' ? x.times(x) : D.div(1, x)));
    }
  }
}
