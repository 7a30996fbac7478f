import { Injectable } from '@nestjs/common';

import { parseAddress, type ParsedAddress } from './address-parser.js';
import { formatPlaceLabel, formatTownLabel, getAreaCode } from './place-label.js';
import { rankPlaces } from './place-ranking.js';
import { isStreetType } from './place-words.js';
import type { PlaceRow } from './places.queries.js';
import { PlacesRepository } from './places.repository.js';
import type { Place, PlacePage, PlaceQuery } from './places.schemas.js';
import {
  buildQueryTerms,
  isSelectiveTerm,
  listCandidateSpellings,
  type QueryTerm,
} from './query-terms.js';

const MAX_RESULT_COUNT = 8;
/** How many of the best-matching towns have their streets searched. */
const SEARCHED_TOWN_COUNT = 10;
/** A street name shared by more places is suggested in large towns only, until a town is typed. */
const COMMON_NAME_PLACE_COUNT = 2000;

@Injectable()
export class PlacesService {
  constructor(private readonly repository: PlacesRepository) {}

  async findPlace(id: string): Promise<Place | undefined> {
    const place = await this.repository.findPlace(id);
    return place && toPlace(place, { houseNumber: null, words: [] });
  }

  async searchPlaces({ q, townsOnly }: PlaceQuery): Promise<PlacePage> {
    const address = parseAddress(q);
    const { words } = address;
    const lastWord = words.at(-1);
    if (lastWord === undefined) {
      return { items: [], nextCursor: null, hasMoreMatches: false };
    }

    const placeCounts = await this.repository.countPlacesByWord(
      listCandidateSpellings(words),
      lastWord,
    );
    const terms = buildQueryTerms(words, new Set(placeCounts.keys()));
    const towns = await this.findTowns(terms);
    const streets = townsOnly ? [] : await this.findStreets(terms, towns, placeCounts);

    const ranking = rankPlaces([...towns, ...streets], terms);
    const bestScore = ranking[0]?.textScore ?? 0;
    return {
      items: ranking.slice(0, MAX_RESULT_COUNT).map(({ place }) => toPlace(place, address)),
      nextCursor: null,
      hasMoreMatches: ranking
        .slice(MAX_RESULT_COUNT)
        .some(({ textScore }) => textScore >= bestScore),
    };
  }

  private async findTowns(terms: QueryTerm[]): Promise<PlaceRow[]> {
    const streetTypeIndex = terms.findIndex((term) => isStreetType(term.word));
    const results = await Promise.all([
      this.repository.findTownsByLastTerm(terms),
      streetTypeIndex > 0
        ? this.repository.findTownsByLastTerm(terms.slice(0, streetTypeIndex))
        : [],
      this.repository.findTownsByExactWords(terms),
      this.repository.findTownsByPostcode(terms),
    ]);
    return rankPlaces(mergeResults(results), terms).map(({ place }) => place);
  }

  private async findStreets(
    terms: QueryTerm[],
    towns: PlaceRow[],
    placeCounts: Map<string, number>,
  ): Promise<PlaceRow[]> {
    const isCommonWord = (word: string): boolean =>
      (placeCounts.get(word) ?? 0) > COMMON_NAME_PLACE_COUNT;
    const isCommonName = terms.filter(isSelectiveTerm).every((term) => isCommonWord(term.word));
    // Alone, "mar" or "impa" starts the names of too many streets for any to be worth suggesting.
    if (isCommonName && terms.length === 1) {
      return [];
    }
    const communeCodes = [...new Set(towns.map((town) => town.communeCode))];
    const results = await Promise.all([
      this.repository.findStreetsInCommunes(terms, communeCodes.slice(0, SEARCHED_TOWN_COUNT)),
      this.repository.findStreetsByName(terms, { largeTownsOnly: isCommonName }),
    ]);
    return mergeResults(results);
  }
}

function mergeResults(results: PlaceRow[][]): PlaceRow[] {
  return [...new Map(results.flat().map((place) => [place.id, place])).values()];
}

function toPlace(place: PlaceRow, { houseNumber, words }: ParsedAddress): Place {
  const areaCode = words.find((word) => place.postcodes.includes(word)) ?? getAreaCode(place);
  return {
    id: place.id,
    label: formatPlaceLabel(place, houseNumber, areaCode),
    houseNumber,
    streetName: place.streetName,
    localityName: place.localityName,
    townName: place.townName,
    townLabel: formatTownLabel(place),
    areaCode,
    postcodes: place.postcodes,
    latitude: place.latitude,
    longitude: place.longitude,
    isApproximate: place.isApproximate,
  };
}
