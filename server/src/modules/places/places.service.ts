import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { parseAddress, type ParsedAddress } from './address-parser.js';
import { formatPlaceLabel, formatTownLabel, getAreaCode } from './place-label.js';
import { rankPlaces } from './place-ranking.js';
import type { PlaceRow } from './places.queries.js';
import { PlacesRepository } from './places.repository.js';
import type { Place, PlacePage, PlaceQuery } from './places.schemas.js';
import {
  buildQueryTerms,
  createTypedWord,
  isSelectiveTerm,
  listCandidateSpellings,
  type QueryTerm,
} from './query-terms.js';

interface BestPlaces {
  places: PlaceRow[];
  hasMoreMatches: boolean;
}

const MAX_RESULT_COUNT = 8;
/** How many of the best-matching towns have their streets searched. */
const SEARCHED_TOWN_COUNT = 10;
/** A street name shared by more places is suggested in large towns only, until a town is typed. */
const COMMON_NAME_PLACE_COUNT = 2000;
const MAX_CACHED_QUERY_COUNT = 3000;
/** An import of streets takes this long to show in the results of a frequent query. */
const CACHE_TTL_MS = 10 * 60_000;

@Injectable()
export class PlacesService {
  /** Each keystroke is a query, and many users type the same towns. */
  private readonly resultsByQuery = new LRUCache<string, BestPlaces>({
    max: MAX_CACHED_QUERY_COUNT,
    ttl: CACHE_TTL_MS,
  });

  constructor(private readonly repository: PlacesRepository) {}

  async findPlace(id: string): Promise<Place | undefined> {
    const place = await this.repository.findPlace(id);
    return place && toPlace(place, { houseNumber: null, words: [] });
  }

  async searchPlaces({ q, townsOnly = false }: PlaceQuery): Promise<PlacePage> {
    const address = parseAddress(q);
    const key = [townsOnly, ...address.words].join();
    const result =
      this.resultsByQuery.get(key) ?? (await this.findBestPlaces(address.words, townsOnly));
    this.resultsByQuery.set(key, result, { noUpdateTTL: true });
    return {
      items: result.places.map((place) => toPlace(place, address)),
      nextCursor: null,
      hasMoreMatches: result.hasMoreMatches,
    };
  }

  private async findBestPlaces(words: string[], townsOnly: boolean): Promise<BestPlaces> {
    const lastWord = words.at(-1);
    if (lastWord === undefined) {
      return { places: [], hasMoreMatches: false };
    }

    const typedWords = words.map((word, index) => createTypedWord(word, words[index - 1]));
    const placeCounts = await this.repository.countPlacesByWord(
      listCandidateSpellings(typedWords),
      lastWord,
    );
    const terms = buildQueryTerms(typedWords, new Set(placeCounts.keys()));
    const townRanking = rankPlaces(await this.repository.findTowns(terms), terms);
    const towns = townRanking.map(({ place }) => place);
    const streets = townsOnly ? [] : await this.findStreets(terms, towns, placeCounts);

    const ranking = streets.length === 0 ? townRanking : rankPlaces([...towns, ...streets], terms);
    const bestScore = ranking[0]?.textScore ?? 0;
    return {
      places: ranking.slice(0, MAX_RESULT_COUNT).map(({ place }) => place),
      hasMoreMatches: ranking
        .slice(MAX_RESULT_COUNT)
        .some(({ textScore }) => textScore >= bestScore),
    };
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
    return this.repository.findStreets(terms, communeCodes.slice(0, SEARCHED_TOWN_COUNT), {
      largeTownsOnly: isCommonName,
    });
  }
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
