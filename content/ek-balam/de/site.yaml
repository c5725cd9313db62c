name: Ek Balam
region: Yucatán, Mexiko
tagline: Ein Königsgrab im Rachen eines Ungeheuers
description: >-
  Drei Mauern umringen das Zentrum von Ek Balam. Die Akropolis birgt das Grab von König Ukit Kan
  Le’k Tok’, hinter einem Stuckportal, das dem aufgerissenen Rachen eines Ungeheuers gleicht. Die
  Maya begruben diese Fassade unter Schutt und haben sie so bewahrt.
