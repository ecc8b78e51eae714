import type * as areas from './areas';

/** English, then Brazilian Portuguese. Keeping them side by side means that neither can be left out. */
export type Wording = readonly [string, string];
export interface Texts {
    [key: string]: Wording | Texts;
}

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Paths<Node> = {
    [Key in keyof Node & string]: Node[Key] extends readonly string[] ? Singular<Key> : `${Key}.${Paths<Node[Key]>}`;
}[keyof Node & string];

export type TextKey = Paths<typeof areas>;
export type TextParams = Record<string, string | number>;

/** The names of the texts in a group, such as `draft` in `orders.status`. */
export type NameIn<Group extends string, Key = TextKey> = Key extends `${Group}.${infer Name}` ? Name : never;
