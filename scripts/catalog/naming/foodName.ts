export interface FoodName {
  title: string;
  qualifier: string;
}

/** A title and the segments of the USDA description that it does not cover. */
export interface NameParts {
  title: string;
  segments: string[];
}
