// Package footprint turns an amount of a food into kg CO2e, a grade, impacts,
// a list report and swap options.
package footprint

import "slices"

// Grade is an Eco Score, from A (lightest) to F.
type Grade string

// Grades.
const (
	GradeA Grade = "A"
	GradeB Grade = "B"
	GradeC Grade = "C"
	GradeD Grade = "D"
	GradeE Grade = "E"
	GradeF Grade = "F"
)

var grades = []Grade{GradeA, GradeB, GradeC, GradeD, GradeE, GradeF}

// gradeUpperBounds holds the exclusive upper bounds of A to E, in kg CO2e per kg.
var gradeUpperBounds = []float64{1, 2.5, 5, 10, 20}

// GetGrade returns the grade of an intensity in kg CO2e per kg.
func GetGrade(co2Kg float64) Grade {
	for index, upperBound := range gradeUpperBounds {
		if co2Kg < upperBound {
			return grades[index]
		}
	}
	return GradeF
}

// GetRank maps A to 1 through F to 6, and any other value to 0.
func (g Grade) GetRank() int {
	return slices.Index(grades, g) + 1
}

// GetGradeByRank maps 1 to A through 6 to F. A rank outside that range is clamped.
func GetGradeByRank(rank int) Grade {
	return grades[min(max(rank, 1), len(grades))-1]
}
