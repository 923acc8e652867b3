package venue

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// minMisspelledWordLength keeps short words, such as "Ace" and "Ice", distinct.
const minMisspelledWordLength = 5

var (
	// ignoredCharacterPattern matches accents and the punctuation inside "Joe's" and "V.I.P.".
	ignoredCharacterPattern = regexp.MustCompile(`[\p{Mn}'’.]`)
	wordPattern             = regexp.MustCompile(`[\p{L}\p{N}]+`)

	// stopWords are articles, conjunctions and legal forms.
	stopWords = strings.Fields("the and of at der die das und le la de ltd limited inc llc co gmbh ev")

	// genericWords describe any venue, so they do not identify one.
	genericWords = strings.Fields(`snooker pool billiard billiards billard club centre center hall
		lounge bar cafe academy social sports american verein salon zentrum
		snookerclub snookerverein billardclub billardverein billardcafe billardsalon`)
)

// AreNamesSimilar reports whether two names are likely to denote the same
// venue: one contains all the identifying words of the other.
func AreNamesSimilar(first, second string) bool {
	firstWords, secondWords := splitName(first), splitName(second)
	if len(firstWords) == 0 || len(secondWords) == 0 {
		return strings.EqualFold(first, second)
	}
	if areWordListsSimilar(firstWords, secondWords) {
		return true
	}

	firstWords, secondWords = excludeWords(firstWords, genericWords), excludeWords(secondWords, genericWords)
	return len(firstWords) > 0 && len(secondWords) > 0 && areWordListsSimilar(firstWords, secondWords)
}

func splitName(name string) []string {
	folded := cases.Fold().String(norm.NFKD.String(name))
	words := wordPattern.FindAllString(ignoredCharacterPattern.ReplaceAllString(folded, ""), -1)
	return excludeWords(words, stopWords)
}

func excludeWords(words, excluded []string) []string {
	return slices.DeleteFunc(slices.Clone(words), func(word string) bool {
		return slices.Contains(excluded, word)
	})
}

func areWordListsSimilar(first, second []string) bool {
	differOnlyInSpacing := strings.Join(first, "") == strings.Join(second, "")
	return differOnlyInSpacing || containsName(first, second) || containsName(second, first)
}

// containsName reports whether words has each of nameWords. A name of one
// generic word, such as "The Lounge", is part of too many others to count.
func containsName(words, nameWords []string) bool {
	if len(nameWords) == 1 && slices.Contains(genericWords, nameWords[0]) {
		return false
	}
	for _, nameWord := range nameWords {
		if !slices.ContainsFunc(words, func(word string) bool { return areWordsSimilar(word, nameWord) }) {
			return false
		}
	}
	return true
}

// areWordsSimilar allows one typing error in a long word, but none in a number.
func areWordsSimilar(first, second string) bool {
	length := max(utf8.RuneCountInString(first), utf8.RuneCountInString(second))
	if length < minMisspelledWordLength || strings.ContainsFunc(first+second, unicode.IsDigit) {
		return first == second
	}
	return levenshtein.ComputeDistance(first, second) <= 1
}
